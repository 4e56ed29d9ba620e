import type { SkParagraph, TextAlign, TextDirection } from '@shopify/react-native-skia';

import type { Size } from '../../stage/layout';
import type { SkiaApi } from '../../stage/skia';

const CENTERED: TextAlign.Center = 2;
const RIGHT_TO_LEFT: TextDirection.RTL = 0;
const LEFT_TO_RIGHT: TextDirection.LTR = 1;

/** Its first letter is in Hebrew, Arabic or one of the scripts between them in Unicode. */
const READS_LEFTWARD = /^\P{L}*[\u0590-\u08FF]/u;

const LINE_HEIGHT = 1.15;
const SHRINK = 0.93;

/** How a text is set: in lines of at most this width, which are this high together. */
export interface Fit extends Size {
  fontSize: number;
}

export type Typesetter = ReturnType<typeof openTypesetter>;

/**
 * Sets centered text in the first of the fonts that has each character. On a phone, Skia goes on
 * to the system's fonts, which have every script and emoji that the phone can show.
 */
export function openTypesetter(skia: SkiaApi, fontFiles: Uint8Array[]) {
  const provider = skia.TypefaceFontProvider.Make();
  const fontFamilies = fontFiles.map((file, index) => {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(file));
    if (!typeface) throw new Error("Skia couldn't read a font");
    const family = `font ${index}`;
    provider.registerFont(typeface, family);
    return family;
  });

  /** The caller disposes of the paragraph. */
  function set(text: string, { fontSize, width }: Fit, color: string): SkParagraph {
    const textDirection = READS_LEFTWARD.test(text) ? RIGHT_TO_LEFT : LEFT_TO_RIGHT;
    const paragraph = skia.ParagraphBuilder.Make({ textAlign: CENTERED, textDirection }, provider)
      .pushStyle({
        fontFamilies,
        fontSize,
        heightMultiplier: LINE_HEIGHT,
        color: skia.Color(color),
      })
      .addText(text)
      .build();
    paragraph.layout(width);
    return paragraph;
  }

  /** Shrinks the text until it fits in `room`, and evens out its lines. */
  function fit(text: string, room: Fit): Fit {
    const paragraph = set(text, room, 'black');
    const height = paragraph.getHeight();
    if (height > room.height) {
      paragraph.dispose();
      return fit(text, { ...room, fontSize: SHRINK * room.fontSize });
    }
    const width = narrowestWidth(paragraph, room.fontSize);
    paragraph.dispose();
    return { fontSize: room.fontSize, width: Math.min(width, room.width), height };
  }

  return { set, fit };
}

/** The least width at which a paragraph needs no more lines than it has now. */
function narrowestWidth(paragraph: SkParagraph, step: number): number {
  const lineCount = paragraph.getLineMetrics().length;
  let width = Math.ceil(paragraph.getLongestLine()) + 1;
  for (; lineCount > 1 && width > step; width -= step) {
    paragraph.layout(width - step);
    if (paragraph.getLineMetrics().length > lineCount) break;
  }
  return width;
}
