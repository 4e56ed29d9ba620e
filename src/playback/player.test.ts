import { excerptOf } from './excerpt';
import { madeSound } from './madeSounds';
import { createPlayer } from './player';
import { createFakeAudio } from '../../test/support/fakeAudio';
import { createFakeSystem } from '../../test/support/fakeSystem';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUp(sound = madeSound(60_000), more = {}) {
  const audio = createFakeAudio();
  const system = createFakeSystem();
  const options = {
    openSound: jest.fn(async () => sound),
    excerpt: () => excerptOf(sound.durationMs),
    offsetMs: () => 0,
    onPlayed: jest.fn(),
    onEnd: jest.fn(),
    onSpeakerBusy: jest.fn(),
    onError: jest.fn(),
    ...more,
  };
  return { audio, system, options, player: createPlayer({ audio, system }, options) };
}

async function playedFor(ms, sound, more) {
  const world = setUp(sound, more);
  world.player.play();
  await world.audio.advance(ms);
  return world;
}

async function stallFor(ms, audio) {
  await jest.advanceTimersByTimeAsync(ms);
  for (const stream of [...audio.streams]) stream.onProgress(stream.playedFrames);
}

test('the position is the sound that has been played', async () => {
  const { player } = await playedFor(7500);

  expect(player.reading()).toMatchObject({ positionMs: 7500, running: true });
});

test('only a few seconds of a long song are read ahead', async () => {
  const { audio } = await playedFor(10_000, madeSound(900_000));
  const [{ queuedFrames, playedFrames, format }] = audio.streams;

  expect((queuedFrames - playedFrames) / format.sampleRate).toBe(4);
});

test('a pause lets go of the speaker', async () => {
  const { audio, player } = await playedFor(1000);

  player.pause();

  expect(audio.streams.size).toBe(0);
});

test('a pause straight after play leaves nothing sounding', async () => {
  const { audio, player } = setUp();

  player.play();
  await Promise.resolve();
  player.pause();
  await jest.advanceTimersByTimeAsync(0);

  expect(audio.streams.size).toBe(0);
});

test('of several quick seeks only the last is played', async () => {
  const { audio, player } = await playedFor(1000);

  [50_000, 5000, 20_000].forEach(player.seek);
  await audio.advance(1000);

  expect([audio.streams.size, player.positionMs()]).toEqual([1, 21_000]);
});

test('sound that a seek jumps over is not counted as played', async () => {
  const { audio, options, player } = await playedFor(1000);

  player.seek(30_000);
  await audio.advance(1000);

  expect(options.onPlayed.mock.calls.reduce((sum, [ms]) => sum + ms, 0)).toBe(2000);
});

test('a finished song is paused and rewound', async () => {
  const { player } = await playedFor(1500, madeSound(1500));

  expect([player.status(), player.positionMs()]).toEqual(['paused', 0]);
});

test('a seek past the end ends the song', async () => {
  const { audio, options, player } = await playedFor(1000);

  player.seek(99_000);
  await audio.advance(250);

  expect(options.onEnd).toHaveBeenCalledTimes(1);
});

test('an excerpt is queued from its start to its end, with its fades', async () => {
  const excerpt = () => ({ ...excerptOf(60_000, { startMs: 5000, endMs: 9000 }), gain: 0.5 });
  const { audio } = await playedFor(250, undefined, { excerpt });
  const [{ gains }] = audio.streams;

  expect(gains.map(({ from }) => from)).toEqual([0, 0.5, 0.5, 0.25, 0]);
});

test.each([2000, -500])('an offset of %i ms moves the faces by that much', async (offsetMs) => {
  const { player } = await playedFor(3000, undefined, { offsetMs: () => offsetMs });

  expect(player.reading().positionMs).toBe(3000 - offsetMs);
});

test.each([
  [3250, 'playing'],
  [3500, 'paused'],
])('on a speaker that lags 2 s, a song of 1.5 s is after %i ms %s', async (ms, status) => {
  const { player } = await playedFor(ms, madeSound(1500), { offsetMs: () => 2000 });

  expect(player.status()).toBe(status);
});

test('a call silences the song', async () => {
  const { audio, player } = await playedFor(3000);

  audio.setInterrupted(true);

  expect([audio.streams.size, player.status()]).toEqual([0, 'waiting']);
});

test('after a call the song carries on from where it was', async () => {
  const { audio, player } = await playedFor(3000);

  audio.setInterrupted(true);
  await jest.advanceTimersByTimeAsync(120_000);
  audio.setInterrupted(false);
  await audio.advance(1000);

  expect(player.reading()).toMatchObject({ positionMs: 4000, running: true });
});

test('the end of a call does not start a song that the user paused', async () => {
  const { audio, player } = await playedFor(3000);

  audio.setInterrupted(true);
  player.pause();
  audio.setInterrupted(false);

  expect(player.status()).toBe('paused');
});

test('a call that ends while the app is away waits for the app', async () => {
  const { audio, player, system } = await playedFor(3000);

  audio.setInterrupted(true);
  system.setForeground(false);
  audio.setInterrupted(false);

  expect(player.status()).toBe('waiting');
});

test('coming back from the background carries on from where it was', async () => {
  const { audio, player, system } = await playedFor(3000);

  system.setForeground(false);
  await jest.advanceTimersByTimeAsync(30_000);
  system.setForeground(true);
  await audio.advance(1000);

  expect(player.reading()).toMatchObject({ positionMs: 4000, running: true });
});

test('a busy speaker is tried again until it is free', async () => {
  const { audio, player } = setUp();
  audio.busy = true;

  player.play();
  await jest.advanceTimersByTimeAsync(9000);
  audio.busy = false;
  await jest.advanceTimersByTimeAsync(2000);
  await audio.advance(1000);

  expect(player.positionMs()).toBe(1000);
});

test('the faces stop when the speaker drops out', async () => {
  const { audio, player } = await playedFor(3000);

  await stallFor(200, audio);

  expect(player.reading()).toMatchObject({ positionMs: 3000, running: false });
});

test('a speaker that stays silent is opened afresh', async () => {
  const { audio } = await playedFor(3000);
  const [silent] = audio.streams;

  await stallFor(2500, audio);
  await audio.advance(250);

  expect([audio.streams.size, audio.streams.has(silent)]).toEqual([1, false]);
});

test('a song that cannot be read partway is reported', async () => {
  const sound = madeSound(60_000);
  const { audio, options } = await playedFor(1000, sound);
  const fault = new Error('The file is gone');

  sound.read = () => Promise.reject(fault);
  await audio.advance(250);

  expect(options.onError.mock.calls).toEqual([[fault]]);
});
