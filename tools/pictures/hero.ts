import { mouthOf } from '../../src/choreography/mouth';
import { stillPose } from '../../src/choreography/pose';
import { DEFAULT_PUMPKINS } from '../../src/library/defaultPumpkins';
import type { Shape } from '../../src/library/records/render';
import { drawStage } from '../../src/stage/drawStage';
import { lightLanterns } from '../../src/stage/lantern';
import { drawPorch } from '../../src/stage/porch/drawPorch';
import { buildPorch } from '../../src/stage/porch/porch';
import { SCENE_SIZES } from '../../src/stage/porch/seating';
import type { Picture } from './picture';

/** The first `count` characters on the porch, singing to one another. */
export function hero(count: number, shape: Shape, width: number): Picture {
  const scale = width / SCENE_SIZES[shape].width;
  const pumpkins = DEFAULT_PUMPKINS.slice(0, count);
  const faces = pumpkins.map(({ face }) => face);
  const poses = pumpkins.map((_, index) => ({
    ...stillPose(mouthOf(index % 3 === 1 ? 'oh' : 'ah', 0.65)),
    glance: { x: 0.6 - (1.2 * index) / (count - 1), y: 0 },
    tiltDeg: index % 3 === 1 ? -3 : 2,
  }));
  return {
    width,
    height: scale * SCENE_SIZES[shape].height,
    draw({ skia, canvas }) {
      const porch = buildPorch(skia, shape, pumpkins, scale);
      const lanterns = lightLanterns(skia, faces);
      canvas.scale(scale, scale);
      drawPorch(canvas, porch, poses, 1000);
      drawStage(skia, canvas, { lanterns, layout: porch.layout, poses });
    },
  };
}
