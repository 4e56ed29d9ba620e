import { OfflineAudioContext } from 'node-web-audio-api';

const LIVE_RATE = 22_050;
const LIVE_SECONDS = 10;

/** Real Web Audio nodes with no loudspeaker. A live graph's clock moves only by `advance`. */
export function createFakeSoundGraphs() {
  const soundGraphs = {
    /** The open live graph. Render it to hear what was scheduled. */
    live: null,
    advance(ms) {
      if (soundGraphs.live) soundGraphs.live.currentTime += ms / 1000;
    },
    async openLive() {
      const graph = soundGraphs.openOffline(LIVE_SECONDS * LIVE_RATE, LIVE_RATE);
      Object.defineProperty(graph, 'currentTime', { value: 0, writable: true });
      graph.close = async () => {
        if (soundGraphs.live === graph) soundGraphs.live = null;
      };
      soundGraphs.live = graph;
      return graph;
    },
    openOffline: (frameCount, sampleRate) => new OfflineAudioContext(2, frameCount, sampleRate),
  };
  return soundGraphs;
}
