import { createListeners } from '../lib/listeners';
import { clockNow } from '../playback/clock';
import { feedSpeaker } from '../playback/feedSpeaker';
import type { Services } from '../services';
import type { Backing } from './backing';
import { feedSynthesizer } from './synth/feedSynthesizer';
import { createTake, MAX_TAKE_MS, type Take } from './take';

/** A paused take can be carried on. A finished one has met the song's end or a limit. */
export type SingAlongStatus = 'ready' | 'singing' | 'paused' | 'finished';

/** One go at a song: its backing, and the voice recorded in step with it. */
export interface SingAlong {
  backing: Backing | null;
  take: Take;
  sing(): void;
  pause(): void;
  /** Takes every buffer from the microphone, and keeps those heard while singing. */
  hear(samples: Float32Array): void;
  status(): SingAlongStatus;
  positionMs(): number;
  /** Reports every new status or position, until the returned function is called. */
  subscribe(listener: () => void): () => void;
}

export interface SingAlongOptions {
  backing: Backing | null;
  /** Told of each stretch of time sung. It returns true to finish the take there. */
  reachesLimit(sungMs: number, positionMs: number): boolean;
  /** The backing fell silent, and the take has paused. */
  onBackingLost(): void;
}

/** The system moves the sound to or from headphones well within this. */
const LOST_AFTER_MS = 3000;

export function createSingAlong(
  { audio, soundGraphs, system }: Pick<Services, 'audio' | 'soundGraphs' | 'system'>,
  { backing, reachesLimit, onBackingLost }: SingAlongOptions,
): SingAlong {
  const take = createTake();
  const { notify, subscribe } = createListeners();
  let status: SingAlongStatus = 'ready';
  let positionMs = 0;
  let movedAtMs = 0;
  /** Recording waits for the backing, which takes a moment to start. */
  let recording = false;
  let stops: (() => void)[] = [];

  function sing() {
    if (status === 'singing' || status === 'finished') return;
    status = 'singing';
    recording = !backing;
    movedAtMs = clockNow();
    stops = [
      system.keepAwake(),
      system.onForegroundChange((inForeground) => inForeground || pause()),
      audio.onInterruption((interrupted) => interrupted && pause()),
    ];
    if (backing) stops.push(play(backing));
    notify();
  }

  function play(music: Backing) {
    const feedListeners = { onPosition, onEnd: finish, onSpeakerBusy: onLost, onError: onLost };
    return music.kind === 'audio'
      ? feedSpeaker(audio, music.sound, positionMs, feedListeners)
      : feedSynthesizer(soundGraphs, music.arrangement, positionMs, feedListeners);
  }

  function onPosition(backingMs: number) {
    if (backingMs > positionMs) {
      recording = true;
      movedAtMs = clockNow();
      take.markPosition(backingMs);
      moveTo(backingMs);
    } else if (clockNow() - movedAtMs > LOST_AFTER_MS) {
      onLost();
    }
  }

  function moveTo(nextMs: number) {
    const sungMs = nextMs - positionMs;
    positionMs = nextMs;
    if (reachesLimit(sungMs, positionMs) || positionMs >= MAX_TAKE_MS) finish();
    else notify();
  }

  function onLost() {
    pause();
    onBackingLost();
  }

  function halt(next: SingAlongStatus) {
    stops.splice(0).forEach((stop) => stop());
    recording = false;
    take.cut();
    status = take.recordedMs() > 0 ? next : 'ready';
    if (status !== 'paused') positionMs = 0;
    notify();
  }

  function pause() {
    if (status === 'singing') halt('paused');
  }

  function finish() {
    halt('finished');
  }

  return {
    backing,
    take,
    sing,
    pause,
    hear(samples) {
      if (!recording) return;
      take.append(samples);
      if (!backing) moveTo(take.recordedMs());
    },
    status: () => status,
    positionMs: () => positionMs,
    subscribe,
  };
}
