import { createListeners } from '../lib/listeners';
import type { Services } from '../services';
import { clockNow, type ClockReading, follow, stoppedAt } from './clock';
import { type Excerpt, soundOfExcerpt } from './excerpt';
import { feedSpeaker } from './feedSpeaker';
import { clamp } from '../lib/curves';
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
  /** How far the sound has been heard, which a slow speaker delays. */
  positionMs(): number;
  status(): PlayerStatus;
  /** The time to draw, with the offset applied. */
  reading(): ClockReading;
  /** Reports every new status or reading, until the returned function is called. */
  subscribe(listener: () => void): () => void;
}

export interface PlayerOptions {
  /** Asked at every `play`, since the file may have left the cache meanwhile. */
  openSound(): Promise<Wav>;
  /** Asked at every `play` and `seek`. */
  excerpt(): Excerpt;
  /** How much silence follows the excerpt. This and the offset may change at any time. */
  silenceMs?(): number;
  /** How long the faces wait for the sound. */
  offsetMs(): number;
  /** How soon to take the sound back from an interruption that doesn't end. By default, never. */
  reclaimAfterMs?: number;
  /** Told of each stretch of the excerpt as it is heard. */
  onPlayed?(ms: number): void;
  /** All has been heard. The player then pauses and rewinds. */
  onEnd?(): void;
  /** `play` couldn't get the speaker. Unless it is paused, the player keeps trying. */
  onSpeakerBusy?(): void;
  /** The sound couldn't be read. The player then pauses. */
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
  /** How far the sound has gone to the speaker, and when that last moved. */
  let sent = { toMs: 0, atMs: 0 };
  /** Lasts from `play` to `pause`. */
  let session: { sound: Promise<Wav>; heard: boolean; end(): void } | undefined;
  let work: Work = { step: 'none' };

  const endMs = () => options.excerpt().endMs + (options.silenceMs?.() ?? 0);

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

  /** A retry stays `waiting` until its sound is heard, so the faces don't twitch through a call. */
  function start(meanwhile: PlayerStatus = 'playing') {
    enter(meanwhile);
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
    const excerpt = options.excerpt();
    positionMs = clamp(positionMs, excerpt.startMs, endMs());
    sent = { toMs: positionMs, atMs: clockNow() };
    const stop = feedSpeaker(audio, soundOfExcerpt(sound, excerpt), positionMs, {
      onPosition,
      onEnd,
      onSpeakerBusy,
      onError,
    });
    work = { step: 'feeding', stop };
  }

  function onPosition(soundMs: number) {
    const nowMs = clockNow();
    if (soundMs > sent.toMs) {
      if (session) session.heard = true;
      status = 'playing';
      sent = { toMs: soundMs, atMs: nowMs };
      moveOn();
    } else if (nowMs - sent.atMs > RETRY_MS) {
      start();
    } else if (nowMs - sent.atMs > STALL_MS && reading.running) {
      publish(stoppedAt(positionMs));
    }
  }

  function moveOn() {
    const offsetMs = options.offsetMs();
    const heardMs = Math.max(positionMs, sent.toMs - Math.max(0, offsetMs));
    const playedMs = Math.min(heardMs, options.excerpt().endMs) - positionMs;
    positionMs = heardMs;
    publish(follow(reading, sent.toMs - offsetMs, sent.atMs));
    if (playedMs > 0) options.onPlayed?.(playedMs);
    if (positionMs >= endMs()) onEnd();
  }

  function onEnd() {
    options.onEnd?.();
    positionMs = options.excerpt().startMs;
    pause();
  }

  function wait(retryAfterMs?: number) {
    enter('waiting');
    const retry = () => start('waiting');
    if (retryAfterMs) work = { step: 'waitingToRetry', timer: setTimeout(retry, retryAfterMs) };
  }

  function onSpeakerBusy() {
    wait(RETRY_MS);
    if (!session?.heard) options.onSpeakerBusy?.();
  }

  function onError(error: unknown) {
    options.onError(error);
    pause();
  }

  function watchSystem() {
    let inForeground = true;
    const stops = [
      audio.onInterruption((interrupted) => {
        if (!inForeground) return;
        if (interrupted) wait(options.reclaimAfterMs);
        else play();
      }),
      // Coming back ends an interruption too, since neither system promises to report its end.
      system.onForegroundChange((isBack) => {
        inForeground = isBack;
        if (isBack) play();
        else wait();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  function play() {
    if (status === 'playing') return;
    if (status === 'paused' && positionMs >= endMs()) positionMs = 0;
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
      if (work.step === 'feeding') start();
      else publish(stoppedAt(positionMs));
    },
    positionMs: () => positionMs,
    status: () => status,
    reading: () => reading,
    subscribe,
  };
}
