import { clamp } from '../../lib/curves';

/** Loudness alone opens the mouth, until it has been wrong for this long. */
const TRUST_MS = 200;

/** Doubt wears off this much more slowly than it builds, so it lasts from one drumbeat to the next. */
const FORGETTING = 0.1;
const MOST_DOUBT_MS = 600;

/**
 * Says whether a loud sound may move the mouth. In a quiet room it may at once, since the model
 * lags. Where music or a hum has been setting it off, it waits for the model to hear a voice.
 */
export function createNoiseGuard() {
  let doubtMs = 0;
  return function admits(isLoud: boolean, isVoice: boolean, elapsedMs: number): boolean {
    const changeMs = isLoud && !isVoice ? elapsedMs : -FORGETTING * elapsedMs;
    doubtMs = clamp(doubtMs + changeMs, 0, MOST_DOUBT_MS);
    return isVoice || doubtMs <= TRUST_MS;
  };
}
