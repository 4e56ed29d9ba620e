import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import type { SkiaApi } from '../../src/stage/skia';

/** Skia's headless build, which draws on the CPU. */
export async function loadSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb();
  // The headless build declares its own copy of the same types.
  return getSkiaExports().Skia as unknown as SkiaApi;
}
