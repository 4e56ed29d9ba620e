import type { Picture, Drawing } from './picture';
import { mouthOf } from '../../src/choreography/mouth';
import { stillPose } from '../../src/choreography/pose';
import { CHARACTERS } from '../../src/show/characters';
import { paintPumpkin, paintStem, PUMPKIN } from '../../src/stage/body/paintPumpkin';
import { FACE_SIZE } from '../../src/stage/outline';
import type { Brush } from '../../src/stage/scenery/brush';
import { drawSprite, paintSprite } from '../../src/stage/scenery/sprite';
import { drawPortrait } from '../../src/stage/snapshot';

const SIDE = 1024;
const SQUARE = { x: 0, y: 0, width: SIDE, height: SIDE };

/** Holds a pumpkin with its stem, in its face's own units. */
const BOUNDS = { x: -136, y: -170, width: 272, height: 290 };

const QUAVER =
  'M0 0 V-46 H5 C7 -36 24 -34 19 -14 C18 -25 10 -29 5 -30 V2 C5 14 -18 18 -19 6 C-19 -2 -8 -6 0 -3 Z';

/** Jack in full voice, in the middle of the square. His body is `share` of its width. */
function drawSinger({ skia, canvas }: Drawing, share: number) {
  const scale = (share * SIDE) / PUMPKIN.width;
  const sprite = (paint: (brush: Brush) => void) => paintSprite(skia, BOUNDS, scale, paint);
  const body = sprite((brush) => {
    paintPumpkin(brush);
    paintStem(brush, 2);
  });
  const note = sprite((brush) =>
    brush.at([92, -115], [0.9, 0.9], () => brush.fill(QUAVER, '#FFD27A')),
  );

  canvas.translate(SIDE / 2, SIDE / 2 + 17 * scale);
  canvas.scale(scale, scale);
  drawSprite(canvas, note);
  canvas.rotate(7, 0, 0);
  drawSprite(canvas, body);
  const pose = stillPose(mouthOf('ah', 0.65));
  drawPortrait(skia, canvas, CHARACTERS.Jack, pose, { x: 0, y: -6, size: 1.17 * FACE_SIZE });
}

export const icon: Picture = {
  ...SQUARE,
  draw(drawing) {
    const night = paintSprite(drawing.skia, SQUARE, 1, (brush) =>
      brush.oval([SIDE / 2, SIDE / 2], [SIDE, SIDE], {
        25: '#4A2C4E',
        48: '#1C2148',
        72: '#0B1020',
      }),
    );
    drawSprite(drawing.canvas, night);
    drawSinger(drawing, 0.84);
  },
};

/** Android may crop all but a circle 61% as wide as the picture. */
export const adaptiveIcon: Picture = {
  ...SQUARE,
  draw: (drawing) => drawSinger(drawing, 0.47),
};

/** With room around it, since Android crops this to a circle too. */
export const splash: Picture = { ...SQUARE, draw: (drawing) => drawSinger(drawing, 0.72) };
