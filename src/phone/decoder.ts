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

async function convert(sourcePath: string, toPath: string, outputExt: 'wav' | 'm4a') {
  try {
    const { outputPath } = await extractAudio(fileAt(sourcePath).uri, { outputExt });
    await moveIntoStorage(outputPath, toPath);
  } catch (error) {
    // A failed decode leaves its output behind. The library's other files are videos being made.
    const outputs = (await listFiles()).filter((output) => output.endsWith(`.${outputExt}`));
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

  decodeToWav: (sourcePath, wavPath) => inTurn(() => convert(sourcePath, wavPath, 'wav')),

  extractSound: (sourcePath, m4aPath) => inTurn(() => convert(sourcePath, m4aPath, 'm4a')),

  async removeLeftovers() {
    await cleanFiles();
  },
};
