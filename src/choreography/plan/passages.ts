import type { Script } from './script';
import { overlapping } from '../../lib/spans';
import { levelAt } from '../music';

/** A few bars that get one dance. */
export interface Passage {
  firstBeat: number;
  endBeat: number;
  tempoBpm: number;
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
  const { beatsMs } = music;
  const lastBeat = beatsMs.length - 1;
  const msAt = (beat: number) => beatsMs[Math.min(beat, lastBeat)] ?? 0;
  const swells = Array.from(beatsMs, (beatMs) => levelAt(music.swell, beatMs));

  function endAfter(firstBeat: number): number {
    const bars = msAt(firstBeat + 4 * BAR) - msAt(firstBeat) <= LONGEST_MS ? 4 : 2;
    let endBeat = firstBeat + bars * BAR;
    const latest = Math.min(endBeat + BAR, lastBeat - BAR);
    let sharpest = NEW_SECTION;
    for (let beat = firstBeat + 2 * BAR; beat < latest; beat++) {
      const change = Math.abs((swells[beat + BAR / 2] ?? 0) - (swells[beat - BAR / 2] ?? 0));
      if (change > sharpest) [endBeat, sharpest] = [beat, change];
    }
    return endBeat;
  }

  const passages: Passage[] = [];
  for (let firstBeat = 0; firstBeat < lastBeat;) {
    const endBeat = endAfter(firstBeat);
    const [startMs, endMs] = [msAt(firstBeat), msAt(endBeat)];
    const sungMs = overlapping(lines, { startMs, endMs }).reduce(
      (sum, line) => sum + Math.min(endMs, line.endMs) - Math.max(startMs, line.startMs),
      0,
    );
    const heard = swells.slice(firstBeat, endBeat);
    passages.push({
      firstBeat,
      endBeat,
      tempoBpm: (60_000 * (Math.min(endBeat, lastBeat) - firstBeat)) / (endMs - startMs),
      swell: heard.reduce((sum, swell) => sum + swell) / heard.length,
      instrumental: sungMs < MOSTLY_UNSUNG * (endMs - startMs),
      progress: (endMs - range.startMs) / (range.endMs - range.startMs),
    });
    firstBeat = endBeat;
  }
  return passages;
}
