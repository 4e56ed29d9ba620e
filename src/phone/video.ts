import type { Video } from '../services/video';

export function createPhoneVideo(): Video {
  return {};
}
