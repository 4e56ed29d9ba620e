import type { Arrangement } from './arrange';
import { createSynthesizer } from './synthesizer';
import { countStarted } from '../../lib/spans';
import type { FeedListeners } from '../../playback/feedSpeaker';
import type { LiveGraph, SoundGraphs } from '../../services/soundGraphs';
import { createLimiter } from '../../sound/limiter';

export const TICK_MS = 20;

/** Rides out a busy JavaScript thread. More would load the audio thread, where waiting tones run. */
const AHEAD_MS = 600;

/** Time to schedule an opening chord before it is due. */
const LEAD_MS = 200;

/** A chord is scheduled over several ticks, so that the live mouth never waits long behind one. */
const TONES_PER_TICK = 8;

/** Plays an arrangement onward from one position. Once the returned function is called, all is quiet. */
export function feedSynthesizer(
  soundGraphs: Pick<SoundGraphs, 'openLive'>,
  { tones, gain, semitones, durationMs }: Arrangement,
  fromMs: number,
  listeners: Omit<FeedListeners, 'onError'>,
): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;
  let stopped = false;

  function play(graph: LiveGraph) {
    const songStartsAt = graph.currentTime + (LEAD_MS - fromMs) / 1000;
    const output = createLimiter(graph);
    const synthesizer = createSynthesizer(graph, { output, gain, semitones, songStartsAt });
    let next = countStarted(tones, fromMs - 1);

    timer = setInterval(() => {
      const positionMs = (graph.currentTime - songStartsAt) * 1000;
      // After a long stall the notes that were missed are dropped, not played in a heap.
      while ((tones[next]?.startMs ?? Infinity) < positionMs) next++;
      for (const tone of tones.slice(next, next + TONES_PER_TICK)) {
        if (tone.startMs > positionMs + AHEAD_MS) break;
        synthesizer.play(tone);
        next++;
      }
      listeners.onPosition(Math.max(fromMs, positionMs));
      if (!stopped && positionMs >= durationMs) listeners.onEnd();
    }, TICK_MS);
  }

  const opening = soundGraphs.openLive().catch(() => null);
  void opening.then((graph) => {
    if (stopped) return;
    if (graph) play(graph);
    else listeners.onSpeakerBusy();
  });

  return () => {
    stopped = true;
    clearInterval(timer);
    void opening.then((graph) => graph?.close());
  };
}
