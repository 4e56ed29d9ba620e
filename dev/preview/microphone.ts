import type { Microphone } from '../../src/services/microphone';

export function createPreviewMicrophone(): Microphone {
  return {};
}
