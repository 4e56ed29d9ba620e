import { BEAT_RATE_HZ, createTempoFollower, framesPerBeat } from './tempo';
import { clamp } from '../lib/curves';
import { forEachPaced } from '../lib/uiBreaks';

/** What the beat model heard in some seconds of the song. */
export interface Passage {
  /** The chance of a beat in each frame. */
  chances: Float32Array;
  /** The autocovariance of `chances`, by lag. */
  periodicity: Float32Array;
}

/** A beat may be this much longer or shorter than its passage's tempo says. */
const MOST_STRETCH = 0.15;
/** A beat that is stretched by a tenth costs a third of what a clear beat earns. */
const STIFFNESS = 40;

/** Each beat's time: the chain of nearly even steps that passes through the likeliest frames. */
export async function findBeats(passages: readonly Passage[]): Promise<number[]> {
  const follower = createTempoFollower();
  await forEachPaced(passages, ({ periodicity }) => follower.hear(periodicity));
  const periods = follower.temposBpm().map(framesPerBeat);

  const chain = createChain(passages.reduce((sum, { chances }) => sum + chances.length, 0));
  await forEachPaced(passages.entries(), ([index, { chances }]) =>
    // The tempo may change anywhere in a passage, so those of its neighbors are allowed too.
    chain.extend(chances, periods.slice(Math.max(0, index - 1), index + 2)),
  );
  return smooth(chain.best()).map((frame) => Math.round((frame * 1000) / BEAT_RATE_HZ));
}

/** Keeps, for each frame, the best chain of beats that ends there. */
function createChain(frameCount: number) {
  const scores = new Float32Array(frameCount);
  const previous = new Int32Array(frameCount);
  let frame = 0;
  let longest = 0;

  return {
    extend(chances: Float32Array, periods: number[]): void {
      const shortest = Math.round(Math.min(...periods) * (1 - MOST_STRETCH));
      longest = Math.round(Math.max(...periods) * (1 + MOST_STRETCH));
      const costs = Float32Array.from(
        { length: longest + 1 },
        (_, step) => STIFFNESS * Math.min(...periods.map((period) => Math.log(step / period) ** 2)),
      );
      for (const chance of chances) {
        let best = -Infinity;
        for (let step = shortest; step <= longest; step++) {
          const score = (scores[frame - step] ?? 0) - (costs[step] ?? 0);
          if (score <= best) continue;
          best = score;
          previous[frame] = frame - step;
        }
        scores[frame++] = best + chance;
      }
    },

    best(): number[] {
      const ending = scores.subarray(-longest);
      const last = frameCount - ending.length + ending.indexOf(Math.max(...ending));
      const frames = [];
      for (let beat = last; beat >= 0; beat = previous[beat] ?? -1) frames.push(beat);
      return frames.reverse();
    },
  };
}

/** Takes out the jitter of whole frames, and leaves a jump of tempo sharp. */
function smooth(frames: number[]): number[] {
  return frames.map((frame, beat) => {
    const [before, after] = [frames[beat - 1], frames[beat + 1]];
    if (before === undefined || after === undefined) return frame;
    return clamp((before + 2 * frame + after) / 4, frame - 1, frame + 1);
  });
}
