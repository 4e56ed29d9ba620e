import { fromBase64 } from '@exodus/bytes/base64.js';

import table from '../../assets/jokes/jokes.json';
import tracks from '../../assets/jokes/tracks.json';
import { decodeAnalysis } from '../analysis/trackFile';
import type { Analysis } from '../analysis/types';
import { oneAtATime } from '../lib/oneAtATime';
import type { Span } from '../lib/spans';
import { writeWhole } from '../lib/writeWhole';
import type { Services } from '../services';
import { type Direction, emptyDirection } from '../show/direction';
import { openCachedSound } from '../sound/openCachedSound';
import { soundFramesIn } from '../sound/soundFramesIn';
import { openWav, type Wav } from '../sound/wav';
import { workPath } from '../storage/paths';

/** Timed from the start of its joke. */
export interface JokeLine extends Span {
  /** From 1 to 3. */
  speaker: number;
  text: string;
}

export interface Joke {
  sound: Wav;
  /** Made beforehand, with a phrase for each line. */
  analysis: Analysis;
  lines: JokeLine[];
}

/** The bundled jokes, which follow each other in one sound file. */
export const JOKES = table.map((joke, index) => ({
  ...joke,
  loudnessLufs: tracks[index]?.loudnessLufs ?? null,
}));

const SOURCE_PATH = workPath('jokes.m4a');
const DECODED_PATH = workPath('jokes.wav');

export type JokeReader = ReturnType<typeof createJokeReader>;

export function createJokeReader({
  assets,
  decoder,
  files,
}: Pick<Services, 'assets' | 'decoder' | 'files'>) {
  const inTurn = oneAtATime();

  async function openDecoded(): Promise<Wav> {
    await inTurn(async () => {
      if (await files.sizeOf(DECODED_PATH)) return;
      const bytes = await assets.read('jokes');
      await writeWhole(files, SOURCE_PATH, (file) => file.append(bytes));
      await decoder.decodeToWav(SOURCE_PATH, DECODED_PATH);
    });
    return openWav(files, DECODED_PATH);
  }

  return {
    /** `index` is into `JOKES`. */
    async open(index: number): Promise<Joke> {
      const [joke, trackFile] = [JOKES[index], tracks[index]?.trackFile];
      if (!joke || !trackFile) throw new RangeError(`There is no joke ${index}`);
      return {
        sound: excerpt(await openCachedSound(openDecoded), joke.startMs, joke.durationMs),
        analysis: decodeAnalysis(fromBase64(trackFile)),
        lines: joke.lines,
      };
    },
  };
}

/**
 * Gives each speaker a pumpkin, in the order in which they first speak. With too few pumpkins they
 * take turns, so that no pumpkin answers itself while another could.
 */
export function directJoke({ lines }: Pick<Joke, 'lines'>, pumpkinCount: number): Direction {
  const speakers = [...new Set(lines.map((line) => line.speaker))];
  let turn = -1;
  const phraseEdits = lines.map(({ startMs, endMs, speaker }, index) => {
    if (speaker !== lines[index - 1]?.speaker) turn += 1;
    const place = speakers.length <= pumpkinCount ? speakers.indexOf(speaker) : turn % pumpkinCount;
    return { startMs, endMs, singers: [place + 1], muted: false };
  });
  return { ...emptyDirection('joke'), phraseEdits };
}

function excerpt(sound: Wav, startMs: number, durationMs: number): Wav {
  const firstFrame = soundFramesIn(startMs, sound.sampleRate);
  const frameCount = soundFramesIn(durationMs, sound.sampleRate);
  return {
    ...sound,
    frameCount,
    durationMs,
    read: (from, wanted) => sound.read(firstFrame + from, Math.min(wanted, frameCount - from)),
  };
}
