import type { Viseme } from '../../src/analysis/types';
import { mouthOf } from '../../src/choreography/mouth';
import { stillPose } from '../../src/choreography/pose';
import { DEFAULT_PUMPKINS } from '../../src/library/defaultPumpkins';
import { drawStage } from '../../src/stage/drawStage';
import { lightLanterns } from '../../src/stage/lantern';
import { STAGE } from '../../src/stage/layout';
import { drawPorch } from '../../src/stage/porch/drawPorch';
import { buildPorch } from '../../src/stage/porch/porch';
import type { Picture } from './picture';

const SCALE = 0.75;

const SOUNDS: Viseme[] = ['ah', 'oh', 'ah', 'ah', 'ee', 'ah'];

/** The six characters on the porch, singing to one another. */
export const hero: Picture = {
  width: SCALE * STAGE.width,
  height: SCALE * STAGE.height,
  draw({ skia, canvas }) {
    const porch = buildPorch(skia, 'landscape', DEFAULT_PUMPKINS, SCALE);
    const lanterns = lightLanterns(
      skia,
      DEFAULT_PUMPKINS.map(({ face }) => face),
    );
    const poses = SOUNDS.map((viseme, index) => ({
      ...stillPose(mouthOf(viseme, 0.65)),
      glance: { x: 0.6 - 0.24 * index, y: 0 },
      tiltDeg: index % 3 === 1 ? -3 : 2,
    }));
    canvas.scale(SCALE, SCALE);
    drawPorch(canvas, porch, poses, 1000);
    drawStage(skia, canvas, { lanterns, layout: porch.layout, poses });
  },
};
