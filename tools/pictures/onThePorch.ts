import { readFileSync } from 'node:fs';

import type { SkCanvas } from '@shopify/react-native-skia';

import type { Pose } from '../../src/choreography/pose';
import { DEFAULT_PUMPKINS } from '../../src/show/characters';
import { type Aspect, plainStyle } from '../../src/show/render';
import { SCENE_SIZES } from '../../src/stage/scenery/seating';
import type { SkiaApi } from '../../src/stage/skia';
import { WHOLE_SCENE } from '../../src/video/camera/views';
import { buildScene, drawBackdrop, drawForeground } from '../../src/video/scene';
import { assetPath } from '../node/assets';

/** The first `count` characters in the porch look. `open` paints the set, and gives what draws it. */
export function onThePorch(count: number, aspect: Aspect, width: number) {
  const scale = width / SCENE_SIZES[aspect].width;
  const pumpkins = DEFAULT_PUMPKINS.slice(0, count);

  function open(skia: SkiaApi) {
    const scene = buildScene(
      skia,
      { ...plainStyle('porch', aspect), pumpkins, aligned: null, lines: [] },
      { fonts: [readFileSync(assetPath('headingFont'))], photo: null },
      { pixelWidth: width, zoom: 1 },
    );
    return (canvas: SkCanvas, poses: Pose[], tMs: number) => {
      const range = { startMs: 0, endMs: Infinity };
      canvas.scale(scale, scale);
      drawBackdrop(canvas, scene, WHOLE_SCENE);
      drawForeground(skia, canvas, scene, { view: WHOLE_SCENE, poses, range, tMs });
    };
  }
  return { width, height: Math.round(scale * SCENE_SIZES[aspect].height), open };
}
