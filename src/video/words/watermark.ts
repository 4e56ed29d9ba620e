import type { Size } from '../../stage/layout';
import { paintOf } from '../../stage/scenery/brush';
import { paintSprite, type Sprite } from '../../stage/scenery/sprite';
import type { SkiaApi } from '../../stage/skia';

const APP_NAME = 'Singing Pumpkin Video';
const FONT_SIZE = 32;

const BADGE = { width: 480, height: 72, margin: 30 };
const PILL = 'M36 0 H444 A36 36 0 0 1 444 72 H36 A36 36 0 0 1 36 0';
const PUMPKIN = 'M43 21 Q43 15 48 12 L51 15 Q48 17 48 21 C73 14 74 60 45 56 C17 60 18 14 43 21';
const CARVING = 'M32 36 L37 28 L42 36Z M49 36 L54 28 L59 36Z M32 41 Q45 46 59 41 Q45 60 32 41';

/** The app's name on a badge, in the bottom right corner of a scene. */
export function paintWatermark(
  skia: SkiaApi,
  fontFile: Uint8Array,
  scene: Size,
  pixelsPerUnit: number,
): Sprite {
  const fontData = skia.Data.fromBytes(fontFile);
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(fontData);
  if (!typeface) throw new Error("Skia couldn't read the watermark's font");
  const font = skia.Font(typeface, FONT_SIZE);
  const ink = paintOf(skia, '#F4EFE1');

  const { width, height, margin } = BADGE;
  const bounds = {
    x: scene.width - width - margin,
    y: scene.height - height - margin,
    width,
    height,
  };
  const sprite = paintSprite(skia, bounds, pixelsPerUnit, (brush) => {
    brush.canvas.translate(bounds.x, bounds.y);
    brush.fill(PILL, '#0B1020C8');
    brush.fill(PUMPKIN, '#FFB648');
    brush.fill(CARVING, '#0B1020');
    brush.canvas.drawText(APP_NAME, 80, 47, ink, font);
  });
  for (const held of [ink, font, typeface, fontData]) held.dispose();
  return sprite;
}
