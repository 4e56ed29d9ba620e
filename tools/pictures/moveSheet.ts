import { caption, type Picture } from './picture';
import type { Viseme } from '../../src/analysis/types';
import { expressMouth, mouthOf } from '../../src/choreography/mouth';
import { addMove } from '../../src/choreography/move';
import { type MoveName, MOVES } from '../../src/choreography/moves';
import { inTurn } from '../../src/choreography/plan/script';
import { stillPose } from '../../src/choreography/pose';
import { CHARACTERS } from '../../src/show/characters';
import { drawPortrait } from '../../src/stage/snapshot';

const COLUMNS = 9;
const CELL = { width: 170, height: 196 };

/** Each move is caught this far through a length that lets it fade in. */
const SINCE_MS = 1260;
const LENGTH_MS = 3000;

const SHOWN: [MoveName, Viseme?][] = [
  ['beaming', 'ah'],
  ['pleading', 'oh'],
  ['fierce', 'ah'],
  ['longNote', 'ah'],
  ['amazed', 'oo'],
  ['sly', 'ee'],
  ['wink'],
  ['startle'],
  ['glower'],
  ['eyeRoll'],
  ['yawn'],
  ['cackle'],
  ['bow'],
  ['crossEyes'],
  ['smirk'],
  ['giggle'],
  ['doze'],
  ['boo'],
];

/** Some of the moves, by name, made by each character in turn. */
export const moveSheet: Picture = {
  width: COLUMNS * CELL.width,
  height: Math.ceil(SHOWN.length / COLUMNS) * CELL.height,
  draw(drawing) {
    SHOWN.forEach(([move, viseme = 'rest'], index) => {
      const pose = stillPose(mouthOf(viseme, 0.8));
      addMove(pose, MOVES[move], SINCE_MS, LENGTH_MS, 1, 1);
      pose.mouth = expressMouth(pose.mouth, pose);

      const x = CELL.width * ((index % COLUMNS) + 0.5);
      const top = CELL.height * Math.floor(index / COLUMNS);
      const spot = { x, y: top + CELL.width / 2, size: CELL.width };
      const face = inTurn(Object.values(CHARACTERS), index);
      drawPortrait(drawing.skia, drawing.canvas, face, pose, spot);
      caption(drawing, move, x, top + CELL.width + 12);
    });
  },
};
