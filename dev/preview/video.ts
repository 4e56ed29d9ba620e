import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';

import { previewEncoder } from './encoder';
import { previewPicker } from './picker';
import { VideoPlayer } from './VideoPlayer';
import type { Video } from '../../src/services/video';

export function createPreviewVideo(): Video {
  // The web build declares its own copy of the same types.
  const skia = JsiSkApi(CanvasKit) as unknown as Video['skia'];
  // The preview's picker takes a file of any kind.
  const pickPhoto = async () => (await previewPicker.pick('song'))?.path ?? null;
  return { skia, encoder: previewEncoder, pickPhoto, Player: VideoPlayer };
}
