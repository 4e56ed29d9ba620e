import { type Mix, mixDown } from './mixDown';
import type { Services } from '../../services';
import type { Recording } from '../../songs/songImporter';
import { writeWav } from '../../sound/wav';

const COPY_SECONDS = 10;

/** How a take is written into the library: the mix to be heard, and the dry voice for the mouths. */
export function recordingOf(
  services: Pick<Services, 'files' | 'soundGraphs'>,
  mix: Mix,
): Pick<Recording, 'writeSound' | 'writeVoice'> {
  const { voice } = mix;
  const step = COPY_SECONDS * voice.sampleRate;
  return {
    writeSound: (path) => mixDown(services, path, mix),
    writeVoice: (path) =>
      writeWav(services.files, path, voice, async (append) => {
        for (let frame = 0; frame < voice.frameCount; frame += step) {
          await append(await voice.read(frame, step));
        }
      }),
  };
}
