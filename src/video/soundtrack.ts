import type { Checkpoint } from './pacer';
import { type Excerpt, gainAt } from '../playback/excerpt';
import type { Files } from '../services/files';
import type { SoundGraphs } from '../services/soundGraphs';
import { FRAMES_PER_SECOND } from '../services/video';
import { decodeSamples } from '../sound/decodeSamples';
import { soundFramesIn } from '../sound/soundFramesIn';
import { toPcm } from '../sound/toPcm';
import { type SoundFormat, type Wav, writeWav } from '../sound/wav';

/** An excerpt of a sound, and the silence after it. */
export interface SoundPart extends Excerpt {
  sound: Wav;
  pauseMs: number;
}

export interface SoundServices {
  files: Files;
  soundGraphs: Pick<SoundGraphs, 'openOffline'>;
}

/** The most that a projector's or a television's own player can be counted on to play. */
const BEST_FORMAT: SoundFormat = { sampleRate: 48_000, channels: 2 };

/** A megabyte of sound. */
const PIECE_MS = 5000;

/** For the resampler to settle in, on each side of a piece. It is whole frames at every usual rate. */
const MARGIN_MS = 40;

/** Writes the parts one after another, at their gains, as the sound of this many video frames. */
export function writeSoundtrack(
  { files, soundGraphs }: SoundServices,
  path: string,
  { sounds, frameCount }: { sounds: SoundPart[]; frameCount: number },
  checkpoint: Checkpoint,
): Promise<void> {
  const most = (measure: keyof SoundFormat) =>
    Math.min(BEST_FORMAT[measure], Math.max(...sounds.map(({ sound }) => sound[measure])));
  const format = { sampleRate: most('sampleRate'), channels: most('channels') };
  const { sampleRate, channels } = format;

  /** Most of a show's sound needs no change, and so no JavaScript for each sample. */
  function readPiece(part: SoundPart, fromMs: number, toMs: number) {
    const { sound } = part;
    const isInFormat = sound.sampleRate === sampleRate && sound.channels === channels;
    const gains = [part.gain, gainAt(part, fromMs), gainAt(part, toMs)];
    return isInFormat && gains.every((gain) => gain === 1)
      ? sound.read(soundFramesIn(fromMs, sampleRate), soundFramesIn(toMs - fromMs, sampleRate))
      : renderPiece(part, fromMs, toMs);
  }

  async function renderPiece(part: SoundPart, fromMs: number, toMs: number) {
    const { sound, startMs, endMs, fadeInMs, fadeOutMs } = part;
    const beforeMs = fromMs > startMs ? MARGIN_MS : 0;
    const firstMs = fromMs - beforeMs;
    const samples = await sound.read(
      soundFramesIn(firstMs, sound.sampleRate),
      soundFramesIn(toMs + MARGIN_MS - firstMs, sound.sampleRate),
    );
    if (samples.length === 0) return samples;

    const graph = soundGraphs.openOffline(soundFramesIn(toMs - firstMs, sampleRate), sampleRate);
    const source = graph.createBufferSource();
    source.buffer = await decodeSamples(graph, sound, samples);
    const volume = graph.createGain();
    volume.gain.value = gainAt(part, firstMs);
    volume.gain.setValueAtTime(gainAt(part, firstMs), 0);
    for (const cornerMs of new Set([startMs + fadeInMs, endMs - fadeOutMs, toMs])) {
      if (cornerMs <= firstMs || cornerMs > toMs) continue;
      volume.gain.linearRampToValueAtTime(gainAt(part, cornerMs), (cornerMs - firstMs) / 1000);
    }
    source.connect(volume);
    volume.connect(graph.destination);
    source.start(0);

    const rendered = await graph.startRendering();
    // Reading the graph here also keeps it from being collected while its thread renders.
    const firstFrame = soundFramesIn(beforeMs, graph.sampleRate);
    return toPcm(
      Array.from({ length: channels }, (_, channel) =>
        rendered.getChannelData(channel).subarray(firstFrame),
      ),
    );
  }

  return writeWav(files, path, format, async (append) => {
    let writtenFrames = 0;
    async function write(samples: Int16Array) {
      await checkpoint();
      await append(samples);
      writtenFrames += samples.length / channels;
    }
    async function writeSilenceUntil(frame: number) {
      while (writtenFrames < frame) {
        await write(new Int16Array(Math.min(frame - writtenFrames, sampleRate) * channels));
      }
    }

    let reachedMs = 0;
    for (const part of sounds) {
      for (let fromMs = part.startMs; fromMs < part.endMs; fromMs += PIECE_MS) {
        await write(await readPiece(part, fromMs, Math.min(fromMs + PIECE_MS, part.endMs)));
      }
      reachedMs += part.endMs - part.startMs + part.pauseMs;
      await writeSilenceUntil(soundFramesIn(reachedMs, sampleRate));
    }
    await writeSilenceUntil(Math.ceil((frameCount * sampleRate) / FRAMES_PER_SECOND));
  });
}
