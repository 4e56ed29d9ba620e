import { createListeners } from '../lib/listeners';
import type { Audio } from '../services/audio';

/** Android doesn't report a change of speaker, so we look. */
const LOOK_EVERY_MS = 2000;

/** Which speaker the sound goes to, where the phone names it. */
export function createSpeakerName(audio: Pick<Audio, 'speakerName'>) {
  const { notify, subscribe } = createListeners();
  let name: string | undefined;

  async function look() {
    const found = await audio.speakerName().catch(() => name);
    if (found === name) return;
    name = found;
    notify();
  }

  return {
    get: () => name,
    subscribe,
    /** Keeps the name current until the returned function is called. */
    watch(): () => void {
      void look();
      const timer = setInterval(look, LOOK_EVERY_MS);
      return () => clearInterval(timer);
    },
  };
}
