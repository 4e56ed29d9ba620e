import { RECLAIM_AFTER_MS, startNight } from './night';
import { planRound } from './plan';
import { nightSources, SONG_MS } from '../../../test/support/nightSources';
import { createTestServices } from '../../../test/support/services';
import { SHORTEST_PAUSE_MS as BOW_MS } from '../../show/playlist';
import { madeSound } from '../madeSounds';

const PAUSE_MS = 5000;
const STEP_MS = SONG_MS + PAUSE_MS;
const TEN_AT_NIGHT = 22 * 60;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 9, 31, 21) }));
afterEach(() => jest.useRealTimers());

async function strikeTen() {
  jest.setSystemTime(new Date(2027, 9, 31, 22));
  await jest.advanceTimersByTimeAsync(1000);
}

async function openSound({ show }) {
  if (show.name === 'missing') throw new Error('Song file missing');
  return madeSound(SONG_MS);
}

async function nightAfter(ms, playlist, names = ['a', 'b']) {
  const services = createTestServices();
  const sources = nightSources(names, playlist);
  const night = startNight(services, {
    playlist: sources.playlist,
    planRound: (round) => planRound(sources, 0, round),
    openSound,
    offsetMs: () => 0,
  });
  function now() {
    const { ending, phase, step } = night.state();
    return ending ?? `${phase} ${step.kind === 'joke' ? 'joke' : step.show.name}`;
  }
  await services.audio.advance(ms);
  return { ...services, night, now };
}

test.each([
  [STEP_MS - 250, 'pause a'],
  [STEP_MS, 'performing b'],
  [2 * STEP_MS, 'performing a'],
])('%i ms into a looping night it is at "%s"', async (ms, expected) => {
  expect((await nightAfter(ms)).now()).toBe(expected);
});

test('without loop the night ends after the last show', async () => {
  expect((await nightAfter(2 * STEP_MS, { loop: false })).now()).toBe('lastSong');
});

test('a missing song is skipped with no second pause', async () => {
  const { now } = await nightAfter(STEP_MS, {}, ['a', 'missing', 'c']);

  expect(now()).toBe('performing c');
});

test('a loop of nothing but missing songs ends', async () => {
  const { now } = await nightAfter(0, { betweenSongs: 'jokes' }, ['missing', 'missing']);
  await jest.advanceTimersByTimeAsync(0);

  expect(now()).toBe('nothingPlays');
});

test('Next passes over a joke to the next song', async () => {
  const { night, now } = await nightAfter(1000, { betweenSongs: 'jokes' });

  night.skip();

  expect(now()).toBe('performing b');
});

test('Restart during a pause plays the song again', async () => {
  const { audio, night, now } = await nightAfter(SONG_MS + 3000);

  night.restart();
  await audio.advance(1000);

  expect([now(), night.positionMs()]).toEqual(['performing a', 1000]);
});

describe('an interruption', () => {
  test('that never reports its end is outlasted', async () => {
    const { audio, night } = await nightAfter(3000);

    audio.setInterrupted(true);
    await jest.advanceTimersByTimeAsync(RECLAIM_AFTER_MS);
    await audio.advance(1000);

    expect(night.positionMs()).toBe(4000);
  });

  test('by a long call holds back the next song', async () => {
    const { audio, night, now } = await nightAfter(SONG_MS + 3000);

    audio.busy = true;
    audio.setInterrupted(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect([now(), night.status()]).toEqual(['pause a', 'waiting']);
  });

  test('is not fought while the app is away', async () => {
    const { audio, system } = await nightAfter(3000);

    system.setForeground(false);
    audio.setInterrupted(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(audio.streams.size).toBe(0);
  });
});

describe('the start time', () => {
  test('holds back the first song', async () => {
    expect((await nightAfter(STEP_MS, { startMinute: TEN_AT_NIGHT })).now()).toBe('early a');
  });

  test('starts the first song', async () => {
    const { now } = await nightAfter(1000, { startMinute: TEN_AT_NIGHT });

    await strikeTen();

    expect(now()).toBe('performing a');
  });
});

describe('the stop time', () => {
  const UNTIL_TEN = { stopMinute: TEN_AT_NIGHT, pauseSeconds: 300 };

  test.each([
    [SONG_MS, 'performing a'],
    [SONG_MS + BOW_MS, 'stopTime'],
  ])('lets a song finish, so that after %i ms it is at "%s"', async (ms, expected) => {
    const { audio, now } = await nightAfter(0, UNTIL_TEN);

    await strikeTen();
    await audio.advance(ms);

    expect(now()).toBe(expected);
  });

  test('ends a long pause at once', async () => {
    const { now } = await nightAfter(SONG_MS + 3000, UNTIL_TEN);

    await strikeTen();

    expect(now()).toBe('stopTime');
  });

  test('ends a night that is paused', async () => {
    const { night, now } = await nightAfter(1000, UNTIL_TEN);

    night.pause();
    await strikeTen();

    expect(now()).toBe('stopTime');
  });

  test('keeps a song quiet when the app is opened the morning after', async () => {
    const { now, system } = await nightAfter(1000, UNTIL_TEN);

    system.setForeground(false);
    jest.setSystemTime(new Date(2027, 10, 1, 8));
    system.setForeground(true);

    expect(now()).toBe('stopTime');
  });

  test('gives one more song for Play', async () => {
    const { audio, night, now } = await nightAfter(SONG_MS + 3000, UNTIL_TEN);
    await strikeTen();

    night.play();
    await audio.advance(SONG_MS);
    expect(now()).toBe('performing b');
    await audio.advance(BOW_MS);
    expect(now()).toBe('stopTime');
  });

  test('gives one song to a night that starts after it', async () => {
    await strikeTen();

    expect((await nightAfter(SONG_MS + BOW_MS, UNTIL_TEN)).now()).toBe('stopTime');
  });
});

describe('pumpkins that wait for visitors', () => {
  const asleepFor = (ms) => nightAfter(ms, { waitForVisitors: true, betweenSongs: 'jokes' });

  test('sleep until they are woken', async () => {
    expect((await asleepFor(STEP_MS)).now()).toBe('asleep a');
  });

  test('sing one song and sleep again', async () => {
    const { audio, night, now } = await asleepFor(1000);

    night.wake();
    await audio.advance(500);
    expect(now()).toBe('performing a');
    await audio.advance(SONG_MS + BOW_MS);
    expect(now()).toBe('asleep b');
  });

  test('open the microphone only once, which keeps the sound on its speaker', async () => {
    const { audio, microphone, night } = await asleepFor(1000);
    const reopen = jest.spyOn(microphone, 'open');

    night.wake();
    await audio.advance(STEP_MS);

    expect([microphone.isOpen(), reopen.mock.calls]).toEqual([true, []]);
  });

  test.each(['pause', 'exit'])('let go of the microphone on %s', async (command) => {
    const { microphone, night } = await asleepFor(1000);

    night[command]();
    await jest.advanceTimersByTimeAsync(0);

    expect(microphone.isOpen()).toBe(false);
  });
});
