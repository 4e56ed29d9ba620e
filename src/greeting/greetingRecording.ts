import { greetingSound } from './greetingSound';
import { type Part, timeParts } from './parts';
import { stopIfCanceled, type Watch } from '../lib/watch';
import type { Services } from '../services';
import type { Recording } from '../songs/songImporter';
import { copyWav, type Wav } from '../sound/wav';

/** Quiet for the pumpkins to wake in before the first word, and to laugh in after the last. */
const WAKING_MS = 500;
const LAUGHING_MS = 2000;

/** How a greeting is written into the library: its sound, and who speaks when. */
export function greetingRecording(
  { files, soundGraphs }: Pick<Services, 'files' | 'soundGraphs'>,
  parts: readonly Part[],
  { signal, onProgress }: Watch,
): Omit<Recording, 'title'> {
  const timed = timeParts(parts, WAKING_MS);
  const sound = greetingSound(soundGraphs, timed, LAUGHING_MS);
  const read: Wav['read'] = (from, wanted) => {
    stopIfCanceled(signal);
    onProgress?.(from / sound.frameCount);
    return sound.read(from, wanted);
  };

  return {
    writeSound: (path) => copyWav(files, path, { ...sound, read }),
    direction: {
      phraseEdits: timed.map(({ startMs, endMs, pumpkin }) => ({
        startMs,
        endMs,
        singers: [pumpkin],
        muted: false,
      })),
    },
  };
}
