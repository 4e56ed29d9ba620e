import { OfflineAudioContext } from 'node-web-audio-api';

import { createSpeaker } from '../../src/phone/speaker';
import { createFakeAudio } from '../support/fakeAudio';

const FORMAT = { sampleRate: 8000, channels: 2 };
const ONE_SECOND = new Int16Array(FORMAT.sampleRate * FORMAT.channels);

/** The speaker of the phone and the preview, on a context that keeps the time of Jest's clock. */
function createPhoneSpeaker() {
  function createContext(sampleRate) {
    const context = new OfflineAudioContext(2, sampleRate, sampleRate);
    Object.defineProperty(context, 'currentTime', { get: () => Date.now() / 1000 });
    return Object.assign(context, { resume() {}, suspend() {} });
  }
  return {
    open: createSpeaker({ claimSession: async () => {}, createContext }),
    advance: jest.advanceTimersByTimeAsync,
  };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe.each([
  ["the tests' speaker", createFakeAudio],
  ["the phone's speaker", createPhoneSpeaker],
])('%s', (_, createAudio) => {
  let audio;
  let stream;
  let reports;

  beforeEach(async () => {
    audio = createAudio();
    reports = [];
    stream = await audio.open(FORMAT, (playedFrames) => reports.push(playedFrames));
    await stream.append(ONE_SECOND);
  });

  test('counts frames as time passes, after a tenth of a second at most', async () => {
    await audio.advance(500);

    expect(reports.at(-1)).toBeGreaterThanOrEqual(3200);
    expect(reports.at(-1)).toBeLessThanOrEqual(4000);
  });

  test('goes on reporting the last frame once it has run dry', async () => {
    await audio.advance(1250);

    expect(reports.slice(-2)).toEqual([8000, 8000]);
  });

  test('reports nothing after it is closed', async () => {
    stream.close();

    await audio.advance(500);

    expect(reports).toEqual([]);
  });
});
