import { readFileSync } from 'node:fs';

import { assetPath } from '../../tools/node/assets';

const path = assetPath('demoSong');

/** The demo song, with the times at which its lines were synthesized. No model is trained on it. */
export const TEST_SONG = {
  path,
  bytes: readFileSync(path),
  durationMs: 35_000,
  tempoBpm: 120,
  /** The ends of its third, fourth and sixth lines. */
  words: 'Creep along the street\nTrick or treat\nHalloween is here',
  phrases: [
    { startMs: 3875, endMs: 7200, voiceCount: 1 },
    { startMs: 7925, endMs: 11_200, voiceCount: 1 },
    { startMs: 11_970, endMs: 15_200, voiceCount: 1 },
    { startMs: 15_895, endMs: 19_200, voiceCount: 1 },
    { startMs: 23_910, endMs: 27_200, voiceCount: 3 },
    { startMs: 27_960, endMs: 31_200, voiceCount: 3 },
  ],
};
