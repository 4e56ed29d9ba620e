import type { Video } from '../../src/services/video';

export function createFakeVideo(): Video {
  return {};
}
