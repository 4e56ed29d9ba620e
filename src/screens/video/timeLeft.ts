import type { RenderProgress } from '../../video/progress';

/** A guess to the second would claim more than is known. */
const ROUNDED_TO_SECONDS = 5;
const MINUTES_FROM_SECONDS = 90;

export function timeLeft({ percent, secondsLeft }: RenderProgress): string {
  if (percent === 100) return 'Adding the sound…';
  if (secondsLeft === null) return 'Getting started…';
  if (secondsLeft >= MINUTES_FROM_SECONDS)
    return `About ${Math.round(secondsLeft / 60)} minutes left`;
  const steps = Math.max(1, Math.ceil(secondsLeft / ROUNDED_TO_SECONDS));
  return `About ${steps * ROUNDED_TO_SECONDS} seconds left`;
}
