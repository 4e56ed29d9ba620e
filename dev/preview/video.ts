import type { Video } from '../../src/services/video';

export function createPreviewVideo(): Video {
  return {};
}
