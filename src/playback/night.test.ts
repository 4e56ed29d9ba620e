import { silence } from './madeSounds';
import { createNight } from './night';
import { createPlayer } from './player';
import { createFakeAudio } from '../../test/support/fakeAudio';
import { createFakeSystem } from '../../test/support/fakeSystem';

const SONG_MS = 10_000;
const TEN_AT_NIGHT = 22 * 60;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 9, 31, 21) }));
afterEach(() => jest.useRealTimers());

const passStopTime = () => jest.setSystemTime(new Date(2027, 9, 31, 22, 1));

async function soundOf({ name }) {
  if (name === 'missing') throw new Error('Song file missing');
  return silence(SONG_MS);
}

function startNight(names, playlist) {
  const audio = createFakeAudio();
  const services = { audio, system: createFakeSystem() };
  const night = createNight(services, {
    shows: names.map((name) => ({ name })),
    playlist: { loop: false, pauseSeconds: 0, stopMinute: null, ...playlist },
    playerFor: (show, listeners) =>
      createPlayer(services, { ...listeners, openSound: () => soundOf(show) }),
  });
  night.play();
  const now = () => night.state().ending ?? `${night.state().phase} ${night.state().show.name}`;
  return { audio, night, now };
}

test('the second show follows the first', async () => {
  const { audio, now } = startNight(['a', 'b']);
  await audio.advance(SONG_MS);

  expect(now()).toBe('song b');
});

test('without loop the night ends after the last show', async () => {
  const { audio, now } = startNight(['a', 'b']);
  await audio.advance(2 * SONG_MS);

  expect(now()).toBe('lastSong');
});

test('with loop the first show follows the last', async () => {
  const { audio, now } = startNight(['a', 'b'], { loop: true });
  await audio.advance(2 * SONG_MS);

  expect(now()).toBe('song a');
});

test.each([
  [4750, 'pause b'],
  [5000, 'song b'],
])('%i ms into a five-second pause it is at %s', async (ms, expected) => {
  const { audio, now } = startNight(['a', 'b'], { pauseSeconds: 5 });
  await audio.advance(SONG_MS + ms);

  expect(now()).toBe(expected);
});

test('a call during a pause holds back the next song', async () => {
  const { audio, now } = startNight(['a', 'b'], { pauseSeconds: 5 });
  await audio.advance(SONG_MS + 1000);

  audio.setInterrupted(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(now()).toBe('pause b');
});

test('a song that is playing at the stop time goes on', async () => {
  const { audio, now } = startNight(['a', 'b'], { stopMinute: TEN_AT_NIGHT });
  passStopTime();
  await audio.advance(SONG_MS - 250);

  expect(now()).toBe('song a');
});

test('no song starts after the stop time', async () => {
  const { audio, now } = startNight(['a', 'b'], { stopMinute: TEN_AT_NIGHT });
  passStopTime();
  await audio.advance(SONG_MS);

  expect(now()).toBe('stopTime');
});

test('a stop time that falls in a pause ends the night', async () => {
  const { audio, now } = startNight(['a', 'b'], { stopMinute: TEN_AT_NIGHT, pauseSeconds: 5 });
  await audio.advance(SONG_MS + 1000);
  passStopTime();
  await audio.advance(4000);

  expect(now()).toBe('stopTime');
});

test('a missing song is skipped with no second pause', async () => {
  const { audio, now } = startNight(['a', 'missing', 'c'], { pauseSeconds: 5 });
  await audio.advance(SONG_MS + 5000);

  expect(now()).toBe('song c');
});

test('a loop of nothing but missing songs ends', async () => {
  const { now } = startNight(['missing', 'missing'], { loop: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(now()).toBe('nothingPlays');
});

test('Next during a pause starts the song that was waiting', async () => {
  const { audio, night, now } = startNight(['a', 'b', 'c'], { pauseSeconds: 5 });
  await audio.advance(SONG_MS + 1000);

  night.skip();

  expect(now()).toBe('song b');
});
