import { createFakeSoundGraphs } from '../../../test/support/fakeSoundGraphs';
import { onsetsOf, peakOf, sine } from '../../../test/support/measureSound';
import { control, CONTROLS, midiFile, note, program } from '../../../test/support/midiFile';
import { tempFolder } from '../../../test/support/tempFolder';
import { createNodeFiles } from '../../../tools/node/files';
import { FULL_SCALE, toPcm } from '../../sound/toPcm';
import { openWav } from '../../sound/wav';
import { readMidiBacking } from '../backing';
import { mixDown } from './mixDown';

/** Longer than one piece of the mix. */
const DURATION_MS = 12_000;

/** A mono sound that is silent but for one short beep. */
function beepAt(atMs, { level = 0.3, sampleRate = 48_000 } = {}) {
  const samples = new Int16Array((DURATION_MS * sampleRate) / 1000);
  samples.set(toPcm([sine({ ms: 100, level, sampleRate })]), (atMs * sampleRate) / 1000);
  const read = async (start, count) => samples.slice(start, start + count);
  return { sampleRate, channels: 1, frameCount: samples.length, durationMs: DURATION_MS, read };
}

const midi = (...events) => readMidiBacking(midiFile([events]));
const newServices = () => ({
  files: createNodeFiles(tempFolder()),
  soundGraphs: createFakeSoundGraphs(),
});

async function mix(options, services = newServices()) {
  const defaults = { backing: null, signal: new AbortController().signal, onProgress() {} };
  await mixDown(services, 'mix.wav', { voice: beepAt(0), ...defaults, ...options });
  const wav = await openWav(services.files, 'mix.wav');
  const left = (await wav.read(0, wav.frameCount)).filter((_, index) => index % 2 === 0);
  return { wav, left, onsetsMs: onsetsOf(left, wav.sampleRate).map(Math.floor) };
}

test('the voice is in step with an audio backing of another sample rate', async () => {
  const backing = { kind: 'audio', sound: beepAt(11_000, { sampleRate: 44_100 }) };

  expect((await mix({ voice: beepAt(11_500), backing })).onsetsMs).toEqual([11_000, 11_500]);
});

test('the voice is in step with a MIDI backing', async () => {
  const backing = await midi(program(19), note(11_000, 100));

  expect((await mix({ voice: beepAt(11_500), backing })).onsetsMs).toEqual([11_000, 11_500]);
});

test('the mix ends where the singer stopped', async () => {
  expect((await mix({ backing: await midi(note(0, 20_000)) })).wav.durationMs).toBe(DURATION_MS);
});

test('a note held from one piece of the mix into the next has no click', async () => {
  const { left } = await mix({ backing: await midi(program(73), note(7003, 5000, 46)) });

  const steps = left.map((sample, index) => sample - left[index - 1]);
  const largestStepNear = (ms) => peakOf(steps.subarray((ms - 100) * 48, (ms + 100) * 48));
  expect(largestStepNear(10_000)).toBeLessThan(1.1 * largestStepNear(9500));
});

test.each([0.05, 0.9])('a voice that peaks at %d is brought to a good level', async (level) => {
  const { left } = await mix({ voice: beepAt(0, { level }) });

  expect(peakOf(left) / FULL_SCALE).toBeCloseTo(0.6, 1);
});

test("a dense score never overfills the phone's offline graph", async () => {
  const services = newServices();
  const { openOffline } = services.soundGraphs;
  const nodeMakers = /^create(?!Buffer$|PeriodicWave)/;
  const nodeCounts = [];
  services.soundGraphs.openOffline = (...size) => {
    const graph = openOffline(...size);
    const index = nodeCounts.push(0) - 1;
    return new Proxy(graph, {
      get(_, name) {
        if (nodeMakers.test(name)) nodeCounts[index]++;
        return graph[name]?.bind?.(graph) ?? graph[name];
      },
    });
  };
  const runs = Array.from({ length: 150 }, (_, i) => [
    ...note(i * 25, 100, 40 + (i % 40)),
    control(i * 25 + 1, CONTROLS.volume, 60 + (i % 2)),
    control(i * 25 + 1, CONTROLS.pan, (i * 13) % 128),
  ]);

  await mix({ backing: await midi(...runs) }, services);

  const nodesAndConnections = 2 * Math.max(...nodeCounts);
  expect(nodesAndConnections).toBeGreaterThan(900);
  expect(nodesAndConnections).toBeLessThan(1000);
});

test('a canceled mix leaves no file', async () => {
  const services = newServices();

  await expect(mix({ signal: AbortSignal.abort() }, services)).rejects.toThrow('canceled');

  expect(await services.files.list('')).toEqual([]);
});
