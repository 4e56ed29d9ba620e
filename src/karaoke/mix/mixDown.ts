import { GRID_MS, type Piece, splitIntoPieces } from './pieces';
import { percentile } from '../../analysis/series';
import { stopIfCanceled, type Watch } from '../../lib/watch';
import type { Services } from '../../services';
import type { OfflineGraph, SoundNode } from '../../services/soundGraphs';
import { decodeSamples } from '../../sound/decodeSamples';
import { createLimiter } from '../../sound/limiter';
import { soundFramesIn } from '../../sound/soundFramesIn';
import { FULL_SCALE, toPcm } from '../../sound/toPcm';
import { type Wav, writeWav } from '../../sound/wav';
import type { Backing } from '../backing';
import { createSynthesizer } from '../synth/synthesizer';

export interface Mix extends Watch {
  voice: Wav;
  backing: Backing | null;
}

interface Track {
  sound: Wav;
  gain: number;
}

/** A record is mastered far louder than a voice should be, and must sit under it. */
const AUDIO_BACKING_GAIN = 0.45;
const MIDI_BACKING_GAIN = 0.7;

/** The singer's loud notes are brought to this, but a near-silent take isn't turned into hiss. */
const VOICE_PEAK = 0.85;
const MAX_VOICE_GAIN = 20;

/** The phone cuts a start time down to a whole frame, where a rounding error would lose one. */
const ROUNDING_GUARD_SECONDS = 1e-9;

/** Writes the voice over its backing as a stereo WAV, a piece at a time. */
export async function mixDown(
  { files, soundGraphs }: Pick<Services, 'files' | 'soundGraphs'>,
  path: string,
  { voice, backing, signal, onProgress }: Mix,
): Promise<void> {
  const tracks: Track[] = [{ sound: voice, gain: await gainForVoice(voice) }];
  if (backing?.kind === 'audio') tracks.push({ sound: backing.sound, gain: AUDIO_BACKING_GAIN });
  const arrangement = backing?.kind === 'midi' ? backing.arrangement : null;
  const sampleRate = tracks.some(({ sound }) => sound.sampleRate === 44_100) ? 44_100 : 48_000;

  async function render(piece: Piece): Promise<Int16Array> {
    const { renderFromMs, startMs, endMs } = piece;
    const graph = soundGraphs.openOffline(
      soundFramesIn(endMs - renderFromMs, sampleRate),
      sampleRate,
    );
    const output = createLimiter(graph);
    for (const track of tracks) (await playTrack(graph, track, piece))?.connect(output);
    if (arrangement) {
      const gain = arrangement.gain * MIDI_BACKING_GAIN;
      const songStartsAt = ROUNDING_GUARD_SECONDS - renderFromMs / 1000;
      const options = { output, gain, semitones: arrangement.semitones, songStartsAt };
      piece.tones.forEach(createSynthesizer(graph, options).play);
    }
    const rendered = await graph.startRendering();
    // Reading the graph here also keeps it from being collected while its thread renders.
    const firstFrame = soundFramesIn(startMs - renderFromMs, graph.sampleRate);
    return toPcm([0, 1].map((channel) => rendered.getChannelData(channel).subarray(firstFrame)));
  }

  await writeWav(files, path, { sampleRate, channels: 2 }, async (append) => {
    for (const piece of splitIntoPieces(voice.durationMs, arrangement?.tones ?? [])) {
      await append(await render(piece));
      stopIfCanceled(signal);
      onProgress?.(piece.endMs / voice.durationMs);
    }
  });
}

/** Plays a track's part of a piece, with a margin on each side for the resampler to settle in. */
async function playTrack(
  graph: OfflineGraph,
  { sound, gain }: Track,
  { renderFromMs, startMs, endMs }: Piece,
): Promise<SoundNode | null> {
  const fromMs = Math.max(0, startMs - GRID_MS);
  const samples = await sound.read(
    soundFramesIn(fromMs, sound.sampleRate),
    soundFramesIn(endMs + GRID_MS - fromMs, sound.sampleRate),
  );
  if (samples.length === 0) return null;

  const source = graph.createBufferSource();
  source.buffer = await decodeSamples(graph, sound, samples);
  const volume = graph.createGain();
  volume.gain.value = gain;
  // It makes any layout stereo, which is the most that the phone's wave shaper takes.
  const stereo = graph.createStereoPanner();
  source.connect(volume);
  volume.connect(stereo);
  source.start((fromMs - renderFromMs) / 1000 + ROUNDING_GUARD_SECONDS);
  return stereo;
}

/** Judged from a sprinkling of samples, and by a percentile, so that one thump doesn't count. */
async function gainForVoice(voice: Wav): Promise<number> {
  const stride = 101;
  const sizes: number[] = [];
  for (let frame = 0; frame < voice.frameCount; frame += voice.sampleRate) {
    const samples = await voice.read(frame, voice.sampleRate);
    for (let at = 0; at < samples.length; at += stride) sizes.push(Math.abs(samples[at] ?? 0));
  }
  const loud = percentile(sizes, 0.999);
  return Math.min(MAX_VOICE_GAIN, (VOICE_PEAK * FULL_SCALE) / loud);
}
