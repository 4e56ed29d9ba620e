import { type SkCanvas, Skia, StrokeCap } from '@shopify/react-native-skia';

import { NO_SPAN } from '../../lyrics/voiceBars';
import { colors } from '../../ui/theme';

/** From one bar to the next, in points. */
export const BAR_PITCH = 3;
const BAR_WIDTH = 2;
const BAR_MARGIN = 7;
const PHRASE_CORNER = 6;
const PHRASE_OPACITY = 0.16;
const SILENCE_COLOR = colors.line;

export interface Bars {
  levels: Float32Array;
  /** For each bar, an index into `cueColors`, or `NO_SPAN` between phrases. */
  cueIndexes: Int32Array;
  cueColors: string[];
}

/** Draws the bars that lie between `left` and `right`, each phrase on a tint of its own color. */
export function drawBars(
  canvas: SkCanvas,
  bars: Bars,
  left: number,
  right: number,
  height: number,
) {
  'worklet';
  const { levels, cueIndexes, cueColors } = bars;
  const end = Math.min(levels.length, Math.ceil(right / BAR_PITCH));
  const middle = height / 2;
  const paint = Skia.Paint();
  paint.setStrokeWidth(BAR_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);

  let bar = Math.max(0, Math.floor(left / BAR_PITCH));
  while (bar < end) {
    const first = bar;
    const cue = cueIndexes[first] ?? NO_SPAN;
    paint.setColor(Skia.Color(cueColors[cue] ?? SILENCE_COLOR));
    do {
      const x = (bar + 0.5) * BAR_PITCH;
      const reach = (levels[bar] ?? 0) * (middle - BAR_MARGIN);
      canvas.drawLine(x, middle - reach, x, middle + reach, paint);
      bar += 1;
    } while (bar < end && cueIndexes[bar] === cue);

    if (cue === NO_SPAN) continue;
    const gap = BAR_PITCH - BAR_WIDTH;
    const box = Skia.XYWHRect(
      first * BAR_PITCH + gap / 2,
      0,
      (bar - first) * BAR_PITCH - gap,
      height,
    );
    paint.setAlphaf(PHRASE_OPACITY);
    canvas.drawRRect(Skia.RRectXY(box, PHRASE_CORNER, PHRASE_CORNER), paint);
  }
  paint.dispose();
}
