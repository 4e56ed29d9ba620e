import type { SkCanvas, SkFont } from '@shopify/react-native-skia';

import type { Size } from '../../src/stage/layout';
import type { SkiaApi } from '../../src/stage/skia';

export interface Drawing {
  skia: SkiaApi;
  canvas: SkCanvas;
  font: SkFont;
}

export interface Picture extends Size {
  draw(drawing: Drawing): void;
}

/** Writes a line of text centered on `x`. */
export function caption({ skia, canvas, font }: Drawing, text: string, x: number, y: number): void {
  const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyph) => sum + glyph, 0);
  const paint = skia.Paint();
  paint.setColor(skia.Color('#AAB3D0'));
  canvas.drawText(text, x - width / 2, y, paint, font);
  paint.dispose();
}
