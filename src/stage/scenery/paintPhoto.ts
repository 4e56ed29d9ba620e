import type { Brush } from './brush';
import { paintSteps } from './porch/paintWoodwork';
import type { Setting } from './setting';
import { drawImageFile } from '../drawImageFile';
import type { SkiaApi } from '../skia';

/** Of what is cropped from a tall photo, the share that comes off its top. Heads are up there. */
const CROPPED_ABOVE = 0.3;

/** The user's own photo, behind the boards that the pumpkins sit on. */
export function paintPhoto(skia: SkiaApi, brush: Brush, setting: Setting, photo: Uint8Array): void {
  const room = { width: setting.width, height: setting.floorY + 1 };
  drawImageFile(skia, brush.canvas, photo, (size) => {
    const scale = Math.max(room.width / size.width, room.height / size.height);
    const [width, height] = [scale * size.width, scale * size.height];
    return {
      x: (room.width - width) / 2,
      y: CROPPED_ABOVE * (room.height - height),
      width,
      height,
    };
  });
  paintSteps(brush, setting, setting.steps);
}
