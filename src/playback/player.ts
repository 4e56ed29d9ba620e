import { createListeners } from '../lib/listeners';
import type { Services } from '../services';
import { clockNow, type ClockReading, follow, stoppedAt } from './clock';
import { feedSpeaker } from './feedSpeaker';
import type { Wav } from '../sound/wav';

/** Longer than any audio buffer: a clock that stands this long has stopped, and so do the faces. */
const STALL_MS = 120;

/** The system moves the sound to another speaker well within this. After it, we start afresh. */
const RETRY_MS = 2000;

/** A player is `waiting` when the system has taken the sound away. It carries on by itself. */
export type PlayerStatus = 'paused' | 'playing' | 'waiting';

export interface Player {
  play(): void;
  /** A paused player holds nothing, so there is nothing else to release. */
  pause(): void;
  seek(positionMs: number): void;
  positionMs(): number;
  status(): PlayerStatus;
  reading(): ClockReading;
  /** Reports every new status or reading, until the returned function is called. */
  subscribe(listener: () => void): () => void;
}

export interface PlayerOptions {
  /** Asked at every `play`, since the file may have left the cache meanwhile. */
  openSound(): Promise<Wav>;
  /** Told of each stretch of sound as it is heard. */
  onPlayed?(ms: number): void;
  /** The player has paused and rewound. */
  onEnd?(): void;
  /** `play` couldn't get the speaker. Unless it is paused, the player keeps trying. */
  onSpeakerBusy?(): void;
  /** The sound couldn't be read, and the player has paused. */
  onError(error: unknown): void;
}

export type PlayerServices = Pick<Services, 'audio'> & {
  system: Pick<Services['system'], 'onForegroundChange'>;
};

type Work =
  | { step: 'none' }
  | { step: 'opening' }
  | { step: 'feeding'; stop: () => void }
  | { step: 'waitingToRetry'; timer: ReturnType<typeof setTimeout> };

export function createPlayer({ audio, system }: PlayerServices, options: PlayerOptions): Player {
  const { notify, subscribe } = createListeners();
  let status: PlayerStatus = 'paused';
  let positionMs = 0;
  let reading = stoppedAt(0);
  let movedAtMs = 0;
  /** Lasts from `play` to `pause`. */
  let session: { sound: Promise<Wav>; heard: boolean; end(): void } | undefined;
  let work: Work = { step: 'none' };

  function publish(next: ClockReading) {
    reading = next;
    notify();
  }

  function enter(next: PlayerStatus) {
    if (work.step === 'feeding') work.stop();
    if (work.step === 'waitingToRetry') clearTimeout(work.timer);
    work = { step: 'none' };
    status = next;
    publish(stoppedAt(positionMs));
  }

  function start() {
    enter('playing');
    const opening: Work = { step: 'opening' };
    work = opening;
    session?.sound.then(
      (sound) => {
        if (work === opening) feed(sound);
      },
      (error: unknown) => {
        if (work === opening) onError(error);
      },
    );
  }

  function feed(sound: Wav) {
    positionMs = Math.min(positionMs, sound.durationMs);
    movedAtMs = clockNow();
    const stop = feedSpeaker(audio, sound, positionMs, {
      onPosition,
      onEnd,
      onSpeakerBusy,
      onError,
    });
    work = { step: 'feeding', stop };
  }

  function onPosition(soundMs: number) {
    const nowMs = clockNow();
    const playedMs = soundMs - positionMs;
    if (playedMs > 0) {
      if (session) session.heard = true;
      positionMs = soundMs;
      movedAtMs = nowMs;
      publish(follow(reading, soundMs, nowMs));
      options.onPlayed?.(playedMs);
    } else if (nowMs - movedAtMs > RETRY_MS) {
      start();
    } else if (nowMs - movedAtMs > STALL_MS && reading.running) {
      publish(stoppedAt(positionMs));
    }
  }

  function onEnd() {
    positionMs = 0;
    pause();
    options.onEnd?.();
  }

  function onSpeakerBusy() {
    enter('waiting');
    work = { step: 'waitingToRetry', timer: setTimeout(start, RETRY_MS) };
    if (!session?.heard) options.onSpeakerBusy?.();
  }

  function onError(error: unknown) {
    pause();
    options.onError(error);
  }

  function watchSystem() {
    let inForeground = true;
    const stops = [
      audio.onInterruption((interrupted) => {
        if (interrupted) enter('waiting');
        else if (inForeground) play();
      }),
      // Coming back ends an interruption too, since neither system promises to report its end.
      system.onForegroundChange((isBack) => {
        inForeground = isBack;
        if (isBack) play();
        else enter('waiting');
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  function play() {
    if (status === 'playing') return;
    session ??= { sound: options.openSound(), heard: false, end: watchSystem() };
    start();
  }

  function pause() {
    session?.end();
    session = undefined;
    enter('paused');
  }

  return {
    play,
    pause,
    seek(toMs) {
      positionMs = Math.max(0, toMs);
      if (status === 'playing') start();
      else publish(stoppedAt(positionMs));
    },
    positionMs: () => positionMs,
    status: () => status,
    reading: () => reading,
    subscribe,
  };
}
