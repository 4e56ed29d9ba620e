import type { Backing } from './backing';
import { feedSynthesizer } from './synth/feedSynthesizer';
import { createTake, MAX_TAKE_MS, type Take } from './take';
import { createListeners } from '../lib/listeners';
import { clockNow } from '../playback/clock';
import { feedSpeaker } from '../playback/feedSpeaker';
import type { Services } from '../services';
import type { Show } from '../show/show';

/** A paused take can be carried on. A finished one has met the song's end or a limit. */
export type SingAlongStatus = 'ready' | 'singing' | 'paused' | 'finished';

type Status = SingAlongStatus | 'atLimit';

/** One go at a song: its backing, and the voice recorded in step with it. */
export interface SingAlong {
  backing(): Backing | null;
  /** To the same music in another mix. It is heard from the next `sing`. */
  changeBacking(backing: Backing): void;
  take: Take;
  sing(): void;
  pause(): void;
  /** Lets a take that has met its limit be carried on. */
  liftLimit(): void;
  /** The show that was made of the take and its backing as they are now. */
  savedShow(): Show | undefined;
  markSaved(show: Show): void;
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
  onBackingLost?(): void;
}

/** The system moves the sound to or from headphones well within this. */
const LOST_AFTER_MS = 3000;

export function createSingAlong(
  { audio, soundGraphs, system }: Pick<Services, 'audio' | 'soundGraphs' | 'system'>,
  { backing: firstBacking, reachesLimit, onBackingLost }: SingAlongOptions,
): SingAlong {
  const take = createTake();
  const { notify, subscribe } = createListeners();
  let backing = firstBacking;
  let savedShow: Show | undefined;
  let status: Status = 'ready';
  let positionMs = 0;
  /** Since when the backing has stood still with sound to play. */
  let stuckSinceMs: number | undefined;
  /** Recording waits for the backing, which takes a moment to start. */
  let recording = false;
  let stops: (() => void)[] = [];

  function sing() {
    if (status !== 'ready' && status !== 'paused') return;
    status = 'singing';
    savedShow = undefined;
    recording = !backing;
    stuckSinceMs = undefined;
    stops = [
      system.keepAwake(),
      system.onForegroundChange((inForeground) => {
        if (!inForeground) pause();
      }),
      audio.onInterruption((interrupted) => {
        if (interrupted) pause();
      }),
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

  function onPosition(backingMs: number, isLoading = false) {
    if (backingMs > positionMs) {
      recording = true;
      stuckSinceMs = undefined;
      take.markPosition(backingMs);
      moveTo(backingMs);
    } else if (!isLoading) {
      stuckSinceMs ??= clockNow();
      if (clockNow() - stuckSinceMs > LOST_AFTER_MS) onLost();
    }
  }

  function moveTo(nextMs: number) {
    const sungMs = nextMs - positionMs;
    positionMs = nextMs;
    if (reachesLimit(sungMs, positionMs)) halt('atLimit');
    else if (positionMs >= MAX_TAKE_MS) finish();
    else notify();
  }

  function onLost() {
    pause();
    onBackingLost?.();
  }

  function halt(next: Status) {
    stops.splice(0).forEach((stop) => stop());
    recording = false;
    take.cut();
    status = take.recordedMs() > 0 ? next : 'ready';
    if (status === 'ready') positionMs = 0;
    notify();
  }

  function pause() {
    if (status === 'singing') halt('paused');
  }

  function finish() {
    halt('finished');
  }

  return {
    backing: () => backing,
    changeBacking(next) {
      backing = next;
      savedShow = undefined;
      notify();
    },
    take,
    sing,
    pause,
    liftLimit() {
      if (status === 'atLimit') halt('paused');
    },
    savedShow: () => savedShow,
    markSaved(show) {
      savedShow = show;
      notify();
    },
    hear(samples) {
      if (!recording) return;
      take.append(samples);
      if (!backing) moveTo(take.recordedMs());
    },
    status: () => (status === 'atLimit' ? 'finished' : status),
    positionMs: () => positionMs,
    subscribe,
  };
}
