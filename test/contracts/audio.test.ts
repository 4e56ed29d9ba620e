import { OfflineAudioContext } from 'node-web-audio-api';

import { testContract } from './testContract';
import { audioContract } from '../../dev/contracts/sound';
import { createSpeaker } from '../../src/phone/speaker';
import { createFakeAudio } from '../support/fakeAudio';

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
  testContract(audioContract, () => {
    const audio = createAudio();
    return { audio, wait: audio.advance, slackMs: 100 };
  });
});
