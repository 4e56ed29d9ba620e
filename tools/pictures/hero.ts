import type { Picture } from './picture';
import { mouthOf } from '../../src/choreography/mouth';
import { stillPose } from '../../src/choreography/pose';
import { DEFAULT_PUMPKINS } from '../../src/show/characters';
import type { Aspect } from '../../src/show/render';
import { drawBodies } from '../../src/stage/body/drawBodies';
import { createFacePaints } from '../../src/stage/facePaints';
import { drawPorch } from '../../src/stage/scenery/drawPorch';
import { buildPorch } from '../../src/stage/scenery/porch';
import { SCENE_SIZES } from '../../src/stage/scenery/seating';

/** The first `count` characters on the porch, singing to one another. */
export function hero(count: number, aspect: Aspect, width: number): Picture {
  const scale = width / SCENE_SIZES[aspect].width;
  const pumpkins = DEFAULT_PUMPKINS.slice(0, count);
  const faces = pumpkins.map(({ face }) => face);
  const poses = pumpkins.map((_, index) => ({
    ...stillPose(mouthOf(index % 3 === 1 ? 'oh' : 'ah', 0.65)),
    lookX: 0.6 - (1.2 * index) / (count - 1),
    turn: 0.4 - (0.8 * index) / (count - 1),
    tiltDeg: index % 3 === 1 ? -3 : 2,
  }));
  return {
    width,
    height: scale * SCENE_SIZES[aspect].height,
    draw({ skia, canvas }) {
      const porch = buildPorch(skia, aspect, pumpkins, scale);
      const facePaints = createFacePaints(skia, faces);
      canvas.scale(scale, scale);
      drawPorch(canvas, porch, 1000);
      drawBodies(skia, canvas, { bodies: porch.bodies, facePaints, poses });
    },
  };
}
