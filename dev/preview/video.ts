import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';

import { previewEncoder } from './encoder';
import { pickAnyFile } from './picker';
import { VideoPlayer } from './VideoPlayer';
import type { Video } from '../../src/services/video';

export function createPreviewVideo(): Video {
  // The web build declares its own copy of the same types.
  const skia = JsiSkApi(CanvasKit) as unknown as Video['skia'];
  const pickPhoto = async () => (await pickAnyFile())?.path ?? null;
  return { skia, encoder: previewEncoder, pickPhoto, Player: VideoPlayer };
}
