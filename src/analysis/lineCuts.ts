import { type FrameRange, toFrames } from './series';

/** The log-odds of a line start at which a cut neither helps nor harms. */
const EVEN_CUT_ODDS = -2.3;
const USUAL_LINE_FRAMES = toFrames(2500);
/** The log-odds that a line costs when it is e times longer or shorter than usual. */
const ODD_LENGTH_COST = 0.5;
const SHORTEST_LINE_FRAMES = toFrames(800);
export const LONGEST_LINE_MS = 12_000;

/** The likeliest start in each stretch of this length is a candidate for a cut. */
const CANDIDATE_FRAMES = toFrames(400);
/** A cut moves this far to reach the quietest moment, which is between two words. */
const SNAP_FRAMES = toFrames(100);

interface Cut {
  frame: number;
  /** Of the best way to cut the singing before it. */
  score: number;
  previous?: Cut;
}

/** Cuts unbroken singing where new lines are likeliest to start, into lines of likely lengths. */
export function cutIntoLines(
  singing: FrameRange,
  { lineStarts, loudness }: { lineStarts: Float32Array; loudness: Float32Array },
): FrameRange[] {
  if (singing.end - singing.start < 2 * SHORTEST_LINE_FRAMES) return [singing];

  const cuts: Cut[] = [{ frame: singing.start, score: 0 }];
  const [first, last] = [singing.start + SHORTEST_LINE_FRAMES, singing.end - SHORTEST_LINE_FRAMES];
  for (let from = first; from <= last; from += CANDIDATE_FRAMES) {
    const peak = extreme(lineStarts, from, from + CANDIDATE_FRAMES, Math.max);
    const frame = extreme(loudness, peak - SNAP_FRAMES, peak + SNAP_FRAMES + 1, Math.min);
    cuts.push(bestCutAt(frame, (lineStarts[peak] ?? 0) - EVEN_CUT_ODDS, cuts));
  }

  const lines: FrameRange[] = [];
  for (let cut = bestCutAt(singing.end, 0, cuts); cut.previous; cut = cut.previous) {
    lines.unshift({ start: cut.previous.frame, end: cut.frame });
  }
  return lines;
}

function bestCutAt(frame: number, gain: number, earlier: Cut[]): Cut {
  const longest = toFrames(LONGEST_LINE_MS);
  let best: Cut = { frame, score: -Infinity };
  for (const previous of earlier.slice(-longest / CANDIDATE_FRAMES)) {
    const length = frame - previous.frame;
    if (length < SHORTEST_LINE_FRAMES || length > longest) continue;
    const oddness = Math.log(length / USUAL_LINE_FRAMES) ** 2;
    const score = previous.score + gain - ODD_LENGTH_COST * oddness;
    if (score > best.score) best = { frame, score, previous };
  }
  return best;
}

/** The frame with the highest or lowest value. */
function extreme(values: Float32Array, from: number, to: number, pick: typeof Math.max): number {
  const part = values.subarray(from, to);
  return from + part.indexOf(pick(...part));
}
