import type { Microphone } from '../services/microphone';

export function createPhoneMicrophone(): Microphone {
  return {};
}
