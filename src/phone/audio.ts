import type { Audio } from '../services/audio';

export function createPhoneAudio(): Audio {
  return {};
}
