import type { Audio } from '../../src/services/audio';

export function createFakeAudio(): Audio {
  return {};
}
