import { createPhoneAudio } from '../../src/phone/audio';
import type { Audio } from '../../src/services/audio';

/** The phone's own player, on the audio library's browser build. A browser has no calls. */
export function createPreviewAudio(): Audio {
  return { ...createPhoneAudio(), onInterruption: () => () => {} };
}
