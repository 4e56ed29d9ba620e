import type { Audio } from '../../src/services/audio';

export function createPreviewAudio(): Audio {
  return {};
}
