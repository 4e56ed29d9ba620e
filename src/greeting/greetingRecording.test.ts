import { join } from 'node:path';

import { greetingRecording } from './greetingRecording';
import { findSpeech } from './speech';
import { appWithShow } from '../../test/support/appWithShow';
import { tempFolder } from '../../test/support/tempFolder';
import { assetPath } from '../../tools/node/assets';
import { ffmpeg } from '../../tools/node/ffmpeg';
import { createNodeFiles } from '../../tools/node/files';
import { FRAME_RATE_HZ } from '../analysis/types';
import { castSong, singersDuring } from '../choreography/casting';
import { JOKES } from '../jokes/jokes';
import { MICROPHONE_RATE } from '../services/microphone';
import { openWav } from '../sound/wav';

const SPEAKERS = [
  { voice: 'Monster', pumpkin: 3 },
  { voice: 'Witch', pumpkin: 1 },
  { voice: 'Ghost', pumpkin: 1 },
  { voice: 'Squeaky', pumpkin: 2 },
];
let analysis;
let direction;

async function spokenLine() {
  const root = tempFolder();
  const firstLine = ['-t', `${JOKES[0].lines[0].endMs + 200}ms`, '-ar', `${MICROPHONE_RATE}`];
  await ffmpeg(['-i', assetPath('jokes'), ...firstLine, join(root, 'line.wav')]);
  return findSpeech(await openWav(createNodeFiles(root), 'line.wav'));
}

beforeAll(async () => {
  const { services, library, songs, analyses } = await appWithShow();
  const speech = await spokenLine();
  const parts = SPEAKERS.map((speaker) => ({ ...speaker, speech }));
  const watch = { signal: new AbortController().signal, onProgress() {} };
  const show = await songs.importRecording({
    title: 'Boo',
    ...greetingRecording(services, parts, watch),
  });
  await analyses.analyze(show.songId);
  analysis = await songs.analysisOf(show.songId);
  direction = library.directions.get(show.id);
});

test('in the show, each part is spoken by its own pumpkin', () => {
  const cues = castSong({ ...analysis, direction, shareMode: 'auto', pumpkinCount: 3 });
  expect(direction.phraseEdits.map((part) => singersDuring(cues, part))).toEqual([
    [3],
    [1],
    [1],
    [2],
  ]);
});

test.each(SPEAKERS)('the mouth moves to the $voice voice', (speaker) => {
  const { startMs, endMs } = direction.phraseEdits[SPEAKERS.indexOf(speaker)];
  const frameAt = (ms) => (ms * FRAME_RATE_HZ) / 1000;
  const frames = analysis.mouth.openness.subarray(frameAt(startMs), frameAt(endMs));
  expect(frames.filter(Boolean).length / frames.length).toBeGreaterThan(0.4);
});

test('the voices are not taken for a band to dance to', () => {
  expect(Math.max(...analysis.intensity)).toBe(0);
});

test('a greeting is as loud as a quiet song', () => {
  expect(analysis.loudnessLufs).toBeGreaterThan(-16);
});
