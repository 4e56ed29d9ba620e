import type { SkPaint } from '@shopify/react-native-skia';

import { NORMAL_BLUR, type SkiaApi } from './skia';

export function setBlur(skia: SkiaApi, paint: SkPaint, radius: number): void {
  'worklet';
  const mask = skia.MaskFilter.MakeBlur(NORMAL_BLUR, radius, true);
  paint.setMaskFilter(mask);
  // Whatever its type says, a phone's mask filter has no `dispose`, and is garbage collected.
  mask.dispose?.();
}
