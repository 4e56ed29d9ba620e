import { caption, type Picture } from './picture';
import { VISEMES } from '../../src/analysis/types';
import { mouthOf } from '../../src/choreography/mouth';
import { stillPose } from '../../src/choreography/pose';
import { GLOW_COLORS } from '../../src/show/characters';
import { type Face, faceRecord } from '../../src/show/pumpkin';
import { drawPortrait } from '../../src/stage/snapshot';

const CELL = 170;
const LABELS = { width: 190, height: 50 };

const { eyeStyle, noseStyle, mouthStyle } = faceRecord.shape;
const colors = Object.values(GLOW_COLORS);

/** Between them, these have every style and color. */
const FACES: Face[] = mouthStyle.options.map((mouth, row) =>
  faceRecord.parse({
    mouthStyle: mouth,
    eyeStyle: eyeStyle.options[row % eyeStyle.options.length],
    noseStyle: noseStyle.options[row % noseStyle.options.length],
    glowColor: colors[row % colors.length],
  }),
);

/** A row for each style, and a column for each mouth shape. */
export const contactSheet: Picture = {
  width: LABELS.width + CELL * VISEMES.length,
  height: LABELS.height + CELL * FACES.length,
  draw(drawing) {
    const { skia, canvas } = drawing;
    const xOf = (column: number) => LABELS.width + CELL * (column + 0.5);
    VISEMES.forEach((viseme, column) => caption(drawing, viseme, xOf(column), 36));

    FACES.forEach((face, row) => {
      const y = LABELS.height + CELL * (row + 0.5);
      [`eyes: ${face.eyeStyle}`, `nose: ${face.noseStyle}`, `mouth: ${face.mouthStyle}`].forEach(
        (label, line) => caption(drawing, label, LABELS.width / 2, y + 26 * line - 18),
      );
      VISEMES.forEach((viseme, column) => {
        const spot = { x: xOf(column), y, size: CELL };
        drawPortrait(skia, canvas, face, stillPose(mouthOf(viseme, 0.85)), spot);
      });
    });
  },
};
