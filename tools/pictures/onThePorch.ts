import type { SkCanvas } from '@shopify/react-native-skia';

import type { Pose } from '../../src/choreography/pose';
import { DEFAULT_PUMPKINS } from '../../src/show/characters';
import type { Aspect } from '../../src/show/render';
import { drawBodies } from '../../src/stage/body/drawBodies';
import { createFacePaints } from '../../src/stage/facePaints';
import { drawPorch } from '../../src/stage/scenery/drawPorch';
import { buildPorch } from '../../src/stage/scenery/porch';
import { SCENE_SIZES } from '../../src/stage/scenery/seating';
import type { SkiaApi } from '../../src/stage/skia';

/** The first `count` characters in the porch look. `open` paints the set, and gives what draws it. */
export function onThePorch(count: number, aspect: Aspect, width: number) {
  const scale = width / SCENE_SIZES[aspect].width;
  const pumpkins = DEFAULT_PUMPKINS.slice(0, count);
  const faces = pumpkins.map(({ face }) => face);

  function open(skia: SkiaApi) {
    const porch = buildPorch(skia, aspect, pumpkins, scale);
    const facePaints = createFacePaints(skia, faces);
    return (canvas: SkCanvas, poses: Pose[], tMs: number) => {
      canvas.scale(scale, scale);
      drawPorch(canvas, porch, tMs);
      drawBodies(skia, canvas, { bodies: porch.bodies, facePaints, poses });
    };
  }
  return { width, height: Math.round(scale * SCENE_SIZES[aspect].height), open };
}
