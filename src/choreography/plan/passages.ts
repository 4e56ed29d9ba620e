import type { Script } from './script';
import { overlapping } from '../../lib/spans';
import { levelAt } from '../music';

/** A few bars that get one dance. */
export interface Passage {
  /** Counted in the beats that dances count. */
  firstStep: number;
  endStep: number;
  /** How full the music is, from 0 to 1. */
  swell: number;
  instrumental: boolean;
  /** How far through the performance it ends, from 0 to 1. */
  progress: number;
}

const BAR = 4;
/** A dance that lasts longer than this starts to look like a loop. */
const LONGEST_MS = 8500;

/** Music that swells or sinks this much across a bar has started a new section. */
const NEW_SECTION = 0.14;

/** With less singing than this share, a passage is an instrumental. */
const MOSTLY_UNSUNG = 0.25;

/** Cuts the song every two or four bars, or sooner where a new section starts. */
export function passagesOf({ music, lines, range }: Script): Passage[] {
  const stepsMs = music.beatsMs.filter((_, beat) => beat % music.beatsPerStep === 0);
  const lastStep = stepsMs.length - 1;
  const msAt = (step: number) => stepsMs[Math.min(step, lastStep)] ?? 0;
  const swellAt = (step: number) => levelAt(music.swell, msAt(step));

  function endAfter(firstStep: number): number {
    const bars = msAt(firstStep + 4 * BAR) - msAt(firstStep) <= LONGEST_MS ? 4 : 2;
    let endStep = firstStep + bars * BAR;
    let sharpest = NEW_SECTION;
    for (let step = firstStep + BAR; step < firstStep + (bars + 1) * BAR; step++) {
      const change = Math.abs(swellAt(step + BAR / 2) - swellAt(step - BAR / 2));
      if (change > sharpest) [endStep, sharpest] = [step, change];
    }
    return endStep;
  }

  const passages: Passage[] = [];
  for (let firstStep = 0; firstStep < lastStep;) {
    const endStep = endAfter(firstStep);
    const [startMs, endMs] = [msAt(firstStep), msAt(endStep)];
    const sungMs = overlapping(lines, { startMs, endMs }).reduce(
      (sum, line) => sum + Math.min(endMs, line.endMs) - Math.max(startMs, line.startMs),
      0,
    );
    passages.push({
      firstStep,
      endStep,
      swell: levelAt(music.swell, (startMs + endMs) / 2),
      instrumental: sungMs < MOSTLY_UNSUNG * (endMs - startMs),
      progress: (endMs - range.startMs) / (range.endMs - range.startMs),
    });
    firstStep = endStep;
  }
  return passages;
}
