import type { Audio, AudioStream } from '../services/audio';
import type { Wav } from '../sound/wav';

const CHUNK_SECONDS = 1;

/** Enough queued sound to ride out a busy JavaScript thread, and only a few megabytes. */
const AHEAD_SECONDS = 4;

export interface FeedListeners {
  /** While sound `isLoading`, a position may stand still though the speaker works. */
  onPosition(positionMs: number, isLoading?: boolean): void;
  onEnd(): void;
  onSpeakerBusy(): void;
  onError(error: unknown): void;
}

/** Plays a sound onward from one position. Once the returned function is called, all is quiet. */
export function feedSpeaker(
  audio: Audio,
  sound: Wav & { gainAt?: (tMs: number) => number },
  fromMs: number,
  listeners: FeedListeners,
): () => void {
  const { sampleRate, channels, frameCount, gainAt = () => 1 } = sound;
  const msAt = (frame: number) => (frame * 1000) / sampleRate;
  const firstFrame = Math.min(Math.floor((fromMs * sampleRate) / 1000), frameCount);
  let playedTo = firstFrame;
  let queuedTo = firstFrame;
  let stream: AudioStream | undefined;
  let filling = false;
  let stopped = false;

  const hasRoom = () => queuedTo < Math.min(frameCount, playedTo + AHEAD_SECONDS * sampleRate);

  async function fill() {
    if (filling || !stream) return;
    filling = true;
    try {
      while (!stopped && hasRoom()) {
        const samples = await sound.read(queuedTo, CHUNK_SECONDS * sampleRate);
        if (stopped) return;
        if (samples.length === 0) throw new Error('The sound is shorter than its header says');
        const from = gainAt(msAt(queuedTo));
        queuedTo += samples.length / channels;
        await stream.append(samples, { from, to: gainAt(msAt(queuedTo)) });
      }
    } catch (error) {
      if (!stopped) listeners.onError(error);
    } finally {
      filling = false;
    }
  }

  function onProgress(playedFrames: number) {
    playedTo = firstFrame + playedFrames;
    listeners.onPosition(msAt(playedTo), filling);
    if (stopped) return;
    if (playedTo >= frameCount) listeners.onEnd();
    else void fill();
  }

  audio.open({ sampleRate, channels }, onProgress).then(
    (opened) => {
      stream = opened;
      if (stopped) opened.close();
      else void fill();
    },
    () => {
      if (!stopped) listeners.onSpeakerBusy();
    },
  );

  return () => {
    stopped = true;
    stream?.close();
  };
}
