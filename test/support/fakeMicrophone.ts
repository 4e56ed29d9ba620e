import type { Microphone } from '../../src/services/microphone';

export function createFakeMicrophone(): Microphone {
  return {};
}
