import { caption, type Picture } from './picture';
import type { Analysis } from '../../src/analysis/types';
import { poseAt } from '../../src/choreography/poseAt';
import { scoreFor } from '../../src/choreography/scoreFor';
import { CHARACTERS } from '../../src/show/characters';
import { DEFAULT_SETTINGS } from '../../src/show/settings';
import { drawPortrait } from '../../src/stage/snapshot';

const COLUMNS = 12;
const ROWS = 3;
const CELL = { width: 130, height: 164 };
const STEP_MS = 100;

/** Jack singing the song's first line, as the app would show it. */
export function filmstrip(analysis: Analysis): Picture {
  const show = { pumpkinCount: 1, shareMode: 'solo' } as const;
  const { score } = scoreFor({ show, analysis, eyes: DEFAULT_SETTINGS });
  const firstStep = Math.floor((analysis.phrases[0]?.startMs ?? 0) / STEP_MS) - 1;

  return {
    width: COLUMNS * CELL.width,
    height: ROWS * CELL.height,
    draw(soundGraphs) {
      for (let frame = 0; frame < COLUMNS * ROWS; frame++) {
        const tMs = (firstStep + frame) * STEP_MS;
        const x = CELL.width * ((frame % COLUMNS) + 0.5);
        const top = CELL.height * Math.floor(frame / COLUMNS);
        const spot = { x, y: top + CELL.width / 2, size: 0.94 * CELL.width };
        const [pose] = poseAt(score, tMs);
        if (pose) drawPortrait(soundGraphs.skia, soundGraphs.canvas, CHARACTERS.Jack, pose, spot);
        caption(soundGraphs, `${(tMs / 1000).toFixed(1)} s`, x, top + CELL.width + 16);
      }
    },
  };
}
