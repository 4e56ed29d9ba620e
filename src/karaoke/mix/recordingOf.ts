import { type Mix, mixDown } from './mixDown';
import type { Services } from '../../services';
import type { Recording } from '../../songs/songImporter';
import { copyWav } from '../../sound/wav';

/** How a take is written into the library: the mix to be heard, and the dry voice for the mouths. */
export function recordingOf(
  services: Pick<Services, 'files' | 'soundGraphs'>,
  mix: Mix,
): Pick<Recording, 'writeSound' | 'writeVoice'> {
  return {
    writeSound: (path) => mixDown(services, path, mix),
    writeVoice: (path) => copyWav(services.files, path, mix.voice),
  };
}
