import type { SkCanvas, SkPaint, SkParagraph, SkRect } from '@shopify/react-native-skia';

import type { Typesetter } from './typesetter';
import type { Span } from '../../lib/spans';
import type { TimedLine } from '../../lyrics/timedLines';
import { INTERSECT } from '../../stage/skia';
import type { TextBox } from '../composition';

/** One line of the lyrics, for as long as it is shown. */
export interface Caption extends Span {
  sung: Span;
  bounds: SkRect;
  unlit: SkParagraph;
  lit: SkParagraph;
  /** What is lit from each word's start: it, and the words before it. */
  words: { startMs: number; boxes: SkRect[] }[];
}

const UNLIT = '#D5D3E0';
const LIT = '#FFBE50';
const PADDING = { x: 30, y: 10 };
const CORNER = 28;

/** A line comes in time to be read, and stays a moment unless the next is due. */
const EARLY_MS = 300;
const LINGER_MS = 700;

export function setCaptions(typesetter: Typesetter, lines: TimedLine[], box: TextBox): Caption[] {
  const room = { ...box, width: box.width - 2 * PADDING.x, height: box.height - 2 * PADDING.y };
  const shownFromMs = (index: number) =>
    Math.max((lines[index]?.startMs ?? Infinity) - EARLY_MS, lines[index - 1]?.endMs ?? 0);

  return lines.map(({ words, text, startMs, endMs }, index) => {
    const fit = typesetter.fit(text, room);
    const { width, height } = fit;
    const lit = typesetter.set(text, fit, LIT);
    let letters = -1;
    return {
      startMs: shownFromMs(index),
      endMs: Math.min(endMs + LINGER_MS, shownFromMs(index + 1)),
      sung: { startMs, endMs },
      bounds: {
        x: box.x + (box.width - width) / 2,
        y: box.y + (box.height - height) / 2,
        width,
        height,
      },
      unlit: typesetter.set(text, fit, UNLIT),
      lit,
      words: words.map((word) => {
        letters += ` ${word.text}`.length;
        return { startMs: word.startMs, boxes: lit.getRectsForRange(0, letters) };
      }),
    };
  });
}

/** The caption at `tMs`, unless only a scrap of its line is within the video's range. */
export function captionAt(captions: readonly Caption[], range: Span, tMs: number) {
  'worklet';
  return captions.find(
    ({ startMs, endMs, sung }) =>
      startMs <= tMs &&
      tMs < endMs &&
      sung.endMs > range.startMs + EARLY_MS &&
      sung.startMs < range.endMs - EARLY_MS,
  );
}

export function drawCaption(canvas: SkCanvas, caption: Caption, ground: SkPaint, tMs: number) {
  'worklet';
  const { x, y, width, height } = caption.bounds;
  const rect = {
    x: -PADDING.x,
    y: -PADDING.y,
    width: width + 2 * PADDING.x,
    height: height + 2 * PADDING.y,
  };
  canvas.save();
  canvas.translate(x, y);
  canvas.drawRRect({ rect, rx: CORNER, ry: CORNER }, ground);
  caption.unlit.paint(canvas, 0, 0);
  for (const box of caption.words.findLast(({ startMs }) => startMs <= tMs)?.boxes ?? []) {
    canvas.save();
    canvas.clipRect(box, INTERSECT, false);
    caption.lit.paint(canvas, 0, 0);
    canvas.restore();
  }
  canvas.restore();
}
