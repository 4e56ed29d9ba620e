import {
  cleanFiles,
  deleteFile,
  extractAudio,
  isValidFile,
  listFiles,
} from 'react-native-video-trim';

import { fileAt, moveIntoStorage } from './files';
import { oneAtATime } from '../lib/oneAtATime';
import type { Decoder } from '../services/decoder';

// On both platforms the library names its output by the second, so two decodes could share a file.
const inTurn = oneAtATime();

async function decodeToWav(sourcePath: string, wavPath: string) {
  try {
    const { outputPath } = await extractAudio(fileAt(sourcePath).uri, { outputExt: 'wav' });
    await moveIntoStorage(outputPath, wavPath);
  } catch (error) {
    // A failed decode leaves its output behind. The library's other files are videos being made.
    const outputs = (await listFiles()).filter((output) => output.endsWith('.wav'));
    await Promise.all(outputs.map((output) => deleteFile(output)));
    throw error;
  }
}

export const phoneDecoder: Decoder = {
  async statedDurationMs(path) {
    // This asks the system's own reader, which knows fewer formats than the decoder does.
    const { isValid, duration } = await isValidFile(fileAt(path).uri);
    return isValid && duration > 0 ? duration : null;
  },

  decodeToWav: (sourcePath, wavPath) => inTurn(() => decodeToWav(sourcePath, wavPath)),

  async removeLeftovers() {
    await cleanFiles();
  },
};
