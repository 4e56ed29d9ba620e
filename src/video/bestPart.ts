import {
  type Analysis,
  FRAME_RATE_HZ,
  FULL_INTENSITY,
  FULLY_OPEN,
  INTENSITY_RATE_HZ,
} from '../analysis/types';
import { clamp } from '../lib/curves';
import type { Span } from '../lib/spans';

/** Time to take in the scene before the first line, and for a bow after the last. */
const BEFORE_MS = 1500;
const AFTER_MS = 2800;

/** A line's first consonant comes a little ahead of its time. */
const LEAST_BEFORE_MS = 200;

/** A breath with that much time ends a verse or a chorus, a better place to cut than mid-verse. */
const BREATH_BONUS = 0.12;

/** Speech has no band behind it, and still counts for something. */
const LEAST_INTENSITY = 0.25;

/** How much is sung in a span, counting most where the voice is loud and the band is full. */
function livelinessOf({ mouth, intensity }: Analysis, { startMs, endMs }: Span): number {
  let sum = 0;
  for (let seconds = startMs / 1000; seconds < endMs / 1000; seconds += 1 / INTENSITY_RATE_HZ) {
    const voice = (mouth.openness[Math.floor(seconds * FRAME_RATE_HZ)] ?? 0) / FULLY_OPEN;
    const band = (intensity[Math.floor(seconds * INTENSITY_RATE_HZ)] ?? 0) / FULL_INTENSITY;
    sum += voice * (LEAST_INTENSITY + band) ** 2;
  }
  return sum;
}

/** The liveliest run of whole lines in `range` that fits in `longestMs`, with a moment around it. */
export function bestPart(
  analysis: Analysis,
  allLines: readonly Span[],
  range: Span,
  longestMs: number,
): Span {
  const lines = allLines.filter(
    (line) => line.startMs >= range.startMs && line.endMs <= range.endMs,
  );
  const firstMs = Math.max(range.startMs, (lines[0]?.startMs ?? 0) - BEFORE_MS);
  if (range.endMs - firstMs <= longestMs) return { startMs: firstMs, endMs: range.endMs };

  const measured = lines.map((line, index) => ({
    ...line,
    liveliness: livelinessOf(analysis, line),
    restBeforeMs: line.startMs - (lines[index - 1]?.endMs ?? range.startMs),
    restAfterMs: (lines[index + 1]?.startMs ?? range.endMs) - line.endMs,
  }));
  const breath = (restMs: number, fullMs: number) => BREATH_BONUS * Math.min(1, restMs / fullMs);

  // This stands if nothing is sung, or no line fits.
  let best = { startMs: firstMs, endMs: firstMs + longestMs };
  let bestWorth = 0;
  measured.forEach((first, index) => {
    const startMs = Math.max(
      range.startMs,
      first.startMs - clamp(first.restBeforeMs, LEAST_BEFORE_MS, BEFORE_MS),
    );
    let liveliness = 0;
    for (const last of measured.slice(index)) {
      const endMs = last.endMs + Math.min(AFTER_MS, last.restAfterMs);
      if (endMs - startMs > longestMs) break;
      liveliness += last.liveliness;
      const bonus = breath(first.restBeforeMs, BEFORE_MS) + breath(last.restAfterMs, AFTER_MS);
      const worth = liveliness * (1 + bonus);
      if (worth <= bestWorth) continue;
      best = { startMs, endMs };
      bestWorth = worth;
    }
  });
  return best;
}
