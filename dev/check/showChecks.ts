import { assert } from 'chai';
import memoizeOne from 'memoize-one';

import type { Check } from './runChecks';
import { wait } from './wait';
import { analyzeSong } from '../../src/analysis/analyzeSong';
import type { Analysis } from '../../src/analysis/types';
import type { Score } from '../../src/choreography/score';
import { scoreFor } from '../../src/choreography/scoreFor';
import { writeWhole } from '../../src/lib/writeWhole';
import { excerptOf } from '../../src/playback/excerpt';
import { createPlayer } from '../../src/playback/player';
import type { DeviceServices } from '../../src/services';
import { MICROPHONE_RATE } from '../../src/services/microphone';
import { DEFAULT_CAST } from '../../src/show/newShow';
import { DEFAULT_VIDEO_CHOICES } from '../../src/show/render';
import { DEFAULT_SETTINGS } from '../../src/show/settings';
import { openWav } from '../../src/sound/wav';
import { watchForeground } from '../../src/video/foreground';
import { framesIn, pictureFormat } from '../../src/video/format';
import { openFrameDrawer } from '../../src/video/frameDrawer';
import { makeVideo } from '../../src/video/makeVideo';
import { createPacer } from '../../src/video/pacer';
import { motionOf, sceneOf, type Subject } from '../../src/video/subject';
import { readSceneFiles } from '../../src/video/videoFiles';
import { SCRATCH, SCRATCH_CACHE } from '../contracts/contract';

export const SIX_PUMPKINS = { ...DEFAULT_CAST, pumpkinCount: 6 };

/** The part of the demo song that is played, drawn and filmed. */
export const CHORUS = { startMs: 23_000, endMs: 29_000 };
const CHORUS_MS = CHORUS.endMs - CHORUS.startMs;
const RECORDING_MS = 3000;
const SLACK_MS = 500;

const WAV = `${SCRATCH_CACHE}/demo.wav`;

const sixSinging = (analysis: Analysis): Subject => ({
  show: SIX_PUMPKINS,
  analysis,
  direction: undefined,
  porchPumpkins: null,
  eyes: DEFAULT_SETTINGS,
});

async function decodeDemo({ assets, decoder, files }: DeviceServices) {
  const path = `${SCRATCH}/demo.m4a`;
  await writeWhole(files, path, async (writer) => writer.append(await assets.read('demoSong')));
  await decoder.decodeToWav(path, WAV);
  return openWav(files, WAV);
}

async function analyzeDemo(services: DeviceServices) {
  await decodeDemo(services);
  const analysis = await analyzeSong(services, {
    wavPath: WAV,
    vocalsPath: `${SCRATCH_CACHE}/vocals.wav`,
    accompanimentPath: `${SCRATCH_CACHE}/accompaniment.wav`,
  });
  assert.lengthOf(analysis.phrases, 6, 'the phrases');
  return analysis;
}

async function playChorus(services: DeviceServices) {
  const sound = await decodeDemo(services);
  const player = createPlayer(services, {
    openSound: async () => sound,
    excerpt: () => excerptOf(sound.durationMs),
    offsetMs: () => 0,
    onError: console.warn,
  });
  player.seek(CHORUS.startMs);
  player.play();
  await wait(CHORUS_MS);
  player.pause();
  const playedMs = Math.round(player.positionMs() - CHORUS.startMs);
  assert.closeTo(playedMs, CHORUS_MS, SLACK_MS, 'the milliseconds played');
  return `${playedMs} ms of sound in ${CHORUS_MS}`;
}

async function record({ microphone }: DeviceServices) {
  let heardMs = 0;
  let peak = 0;
  const opened = await microphone.open((samples) => {
    heardMs += (1000 * samples.length) / MICROPHONE_RATE;
    peak = Math.max(peak, ...samples);
  });
  await wait(RECORDING_MS);
  await opened.close();
  assert.closeTo(heardMs, RECORDING_MS, SLACK_MS, 'the milliseconds heard');
  assert.isAbove(peak, 0, 'the peak');
  return `${Math.round(heardMs)} ms of sound in ${RECORDING_MS}, peak ${peak.toFixed(3)}`;
}

async function filmChorus(services: DeviceServices, subject: Subject) {
  const sound = await decodeDemo(services);
  const scene = sceneOf(subject, { ...DEFAULT_VIDEO_CHOICES, title: 'Boo 🎃' });
  const motion = motionOf(subject, scene, { ...CHORUS, camera: true });
  const film = {
    segments: [{ scene, motion, lengthMs: CHORUS_MS, litPauseMs: 0 }],
    files: await readSceneFiles(services, null),
    delayMs: 0,
    watermark: true,
  };
  const format = pictureFormat({ aspect: scene.aspect, resolution: 720 });
  const drawer = openFrameDrawer(services.video.skia, film, format);
  const path = `${SCRATCH}/chorus.mp4`;
  await makeVideo(services, {
    drawer,
    frameCount: framesIn(CHORUS),
    sounds: [{ ...excerptOf(sound.durationMs, CHORUS), sound, pauseMs: 0 }],
    format,
    path,
    folder: `${SCRATCH_CACHE}/clips`,
    recipe: null,
    pacer: createPacer(watchForeground(services.system), new AbortController().signal),
    onProgress() {},
  }).finally(drawer.dispose);
  const lengthMs = (await services.decoder.statedDurationMs(path)) ?? 0;
  assert.closeTo(lengthMs, CHORUS_MS, SLACK_MS, "the video's milliseconds");
}

/** What a show needs, end to end. `drawChorus` puts a score on the screen and counts its frames. */
export function showChecks(
  services: DeviceServices,
  drawChorus: (score: Score) => Promise<number>,
): Check[] {
  const demo = memoizeOne(() => analyzeDemo(services).then(sixSinging));

  async function analyze() {
    const { phrases, beatsMs } = (await demo()).analysis;
    return `${phrases.length} phrases and ${beatsMs.length} beats`;
  }

  async function draw() {
    const frameCount = await drawChorus(scoreFor(await demo()).score);
    assert.isAbove(frameCount, 0, 'the frames drawn');
    return `${Math.round((1000 * frameCount) / CHORUS_MS)} frames a second`;
  }

  return [
    { name: 'Analyze the demo song', run: analyze },
    { name: 'Play its chorus', run: () => playChorus(services) },
    { name: 'Record', run: () => record(services) },
    { name: 'Draw six faces', run: draw },
    { name: 'Make a six-second video', run: async () => filmChorus(services, await demo()) },
  ];
}
