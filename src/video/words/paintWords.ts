import type { Typesetter } from './typesetter';
import { downward } from '../../stage/scenery/brush';
import type { Seat } from '../../stage/scenery/seating';
import { paintSprite, type Sprite } from '../../stage/scenery/sprite';
import type { SkiaApi } from '../../stage/skia';
import type { TextBox } from '../composition';

interface Lettering {
  skia: SkiaApi;
  typesetter: Typesetter;
  pixelsPerUnit: number;
}

/** From the tightest to the softest. Together they keep a title readable on a moon or a photo. */
const TITLE_SHADOWS = [
  { down: 4, blur: 0.5, color: '#8A3208' },
  { down: 1, blur: 2, color: '#14060A' },
  { down: 1, blur: 3, color: '#14060A' },
  { down: 4, blur: 12, color: '#07040ED0' },
];
const SHADOW_REACH = 44;

/** A name's ribbon, under a pumpkin that is 400 wide. */
const RIBBON = { pumpkinWidth: 400, height: 50, padding: 16, tail: 24, below: 10 };
const NAME_ROOM = { width: 240, height: 46, fontSize: 36 };

export function paintTitle(lettering: Lettering, title: string, box: TextBox): Sprite {
  const { skia, typesetter, pixelsPerUnit } = lettering;
  const fit = typesetter.fit(title, box);
  const x = Math.round(box.x + (box.width - fit.width) / 2);
  const y = Math.round(box.y + (box.height - fit.height) / 2);
  const bounds = {
    x: x - SHADOW_REACH,
    y: y - SHADOW_REACH,
    width: fit.width + 2 * SHADOW_REACH,
    height: fit.height + 2 * SHADOW_REACH,
  };

  const shadowed = skia.Paint();
  let shadows = null;
  for (const { down, blur, color } of TITLE_SHADOWS) {
    shadows = skia.ImageFilter.MakeDropShadow(0, down, blur, blur, skia.Color(color), shadows);
  }
  shadowed.setImageFilter(shadows);

  const paragraph = typesetter.set(title, fit, '#FFE2A0');
  const sprite = paintSprite(skia, bounds, pixelsPerUnit, ({ canvas }) => {
    canvas.saveLayer(shadowed);
    paragraph.paint(canvas, x, y);
    canvas.restore();
  });
  paragraph.dispose();
  shadowed.dispose();
  return sprite;
}

/** A name on a ribbon, across the foot of its pumpkin. */
export function paintName(lettering: Lettering, name: string, seat: Seat): Sprite {
  const { skia, typesetter, pixelsPerUnit } = lettering;
  const fit = typesetter.fit(name, NAME_ROOM);
  const scale = seat.width / RIBBON.pumpkinWidth;
  const [right, bottom] = [fit.width / 2 + RIBBON.padding, RIBBON.height / 2];
  const centerY = seat.y + scale * RIBBON.below;
  const reach = { x: scale * (right + RIBBON.tail), y: scale * RIBBON.height };
  const bounds = {
    x: seat.x - reach.x,
    y: centerY - reach.y,
    width: 2 * reach.x,
    height: 2 * reach.y,
  };
  const face = `M${-right} ${-bottom} H${right} V${bottom} H${-right}Z`;
  const tail = `M${right - 8} ${8 - bottom} h${RIBBON.tail + 8} l-14 ${bottom} l14 ${bottom} H${right - 8}Z`;

  const paragraph = typesetter.set(name, fit, '#3A1A0C');
  const sprite = paintSprite(skia, bounds, pixelsPerUnit, (brush) =>
    brush.at([seat.x, centerY], [scale, scale], () => {
      for (const side of [1, -1]) brush.at([0, 0], [side, 1], () => brush.fill(tail, '#A07C4C'));
      brush.at([0, 4], [1, 1], () => brush.fill(face, '#100608B0', 3));
      brush.fill(face, downward(-bottom, bottom, { 0: '#FBE9C0', 100: '#DDBC84' }));
      paragraph.paint(brush.canvas, -fit.width / 2, -fit.height / 2);
    }),
  );
  paragraph.dispose();
  return sprite;
}
