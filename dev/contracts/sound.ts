import { assert } from 'chai';

import type { Contract } from './contract';
import type { Services } from '../../src/services';
import type { Audio } from '../../src/services/audio';
import { MICROPHONE_BUFFER_SAMPLES } from '../../src/services/microphone';
import { decodeSamples } from '../../src/sound/decodeSamples';

interface Clock {
  /** Lets this much sound be played or heard. */
  wait(ms: number): Promise<void>;
}

interface Speaker extends Clock {
  audio: Pick<Audio, 'open'>;
  /** How far its reports may be from the clock. */
  slackMs: number;
}

const FORMAT = { sampleRate: 48_000, channels: 2 };

async function playASecond(audio: Speaker['audio']) {
  const reportsMs: number[] = [];
  const stream = await audio.open(FORMAT, (frames) =>
    reportsMs.push((1000 * frames) / FORMAT.sampleRate),
  );
  await stream.append(new Int16Array(FORMAT.sampleRate * FORMAT.channels));
  return { stream, reportsMs };
}

export const audioContract: Contract<Speaker> = {
  async 'a stream counts frames as time passes'({ audio, wait, slackMs }) {
    const { stream, reportsMs } = await playASecond(audio);

    await wait(500);
    stream.close();

    assert.closeTo(reportsMs.at(-1) ?? 0, 500, slackMs);
  },

  async 'a stream that has run dry goes on reporting its last frame'({ audio, wait }) {
    const { stream, reportsMs } = await playASecond(audio);

    await wait(1250);
    stream.close();

    assert.deepEqual(reportsMs.slice(-2), [1000, 1000]);
  },

  async 'a closed stream reports nothing'({ audio, wait }) {
    const { stream, reportsMs } = await playASecond(audio);
    stream.close();
    const reportCount = reportsMs.length;

    await wait(500);

    assert.lengthOf(reportsMs, reportCount);
  },
};

export const microphoneContract: Contract<Clock & Pick<Services, 'microphone'>> = {
  async 'sound arrives a buffer at a time'({ microphone, wait }) {
    const lengths: number[] = [];
    const opened = await microphone.open((samples) => lengths.push(samples.length));

    await wait(500);
    await opened.close();

    assert.deepEqual(lengths.slice(0, 2), [MICROPHONE_BUFFER_SAMPLES, MICROPHONE_BUFFER_SAMPLES]);
  },
};

export const soundGraphsContract: Contract<Pick<Services, 'soundGraphs'>> = {
  async "sound is decoded to the graph's own rate"({ soundGraphs }) {
    const graph = soundGraphs.openOffline(128, 48_000);
    const format = { sampleRate: 32_000, channels: 1 };

    const second = await decodeSamples(graph, format, new Int16Array(32_000));

    assert.closeTo(second.getChannelData(0).length, 48_000, 2);
  },
};
