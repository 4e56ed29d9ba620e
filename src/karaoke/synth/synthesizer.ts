import { gainOf, heldLevelAt, type Sweep, type Tone } from './tones';
import type {
  SoundGraph,
  SoundNode,
  SoundParam,
  SoundSource,
  Waveform,
} from '../../services/soundGraphs';
import type { Curve } from '../midi/channel';

/** Tones share a panner for each of this many places on either side of the center. */
const PAN_STEPS = 4;

/** Smooths the steps of a volume change or a bend. */
const GLIDE_MS = 20;

/** The phone's oscillator leaves a gap in its first block of samples, so it starts early, muted. */
export const RUN_UP_MS = 6;

/** Long enough that its loop isn't heard, and short since the phone copies it for each drum hit. */
const NOISE_SAMPLES = 16_384;
let noiseSamples: Float32Array | undefined;

interface Options {
  output: SoundNode;
  gain: number;
  semitones: number;
  /** The graph's time, in seconds, when the song is at 0. */
  songStartsAt: number;
}

/** Sounds tones on native nodes: at most four nodes and four connections each. */
export function createSynthesizer(
  graph: SoundGraph,
  { output, gain, semitones, songStartsAt }: Options,
) {
  const panners = new Map<number, SoundNode>();
  const waveforms = new Map<number[], Waveform>();
  // Every graph gets the same noise, so that a cymbal carries across the pieces of a mix.
  noiseSamples ??= Float32Array.from({ length: NOISE_SAMPLES }, () => Math.random() * 2 - 1);
  // Stereo, as the phone's oscillators are, since a panner passes mono 3 dB lower.
  const noise = graph.createBuffer(2, NOISE_SAMPLES, graph.sampleRate);
  for (const channel of [0, 1]) noise.getChannelData(channel).set(noiseSamples);

  const timeOf = (songMs: number) => Math.max(0, songStartsAt + songMs / 1000);

  function pannerAt(pan: number): SoundNode {
    const place = Math.round(pan * PAN_STEPS) / PAN_STEPS;
    const known = panners.get(place);
    if (known) return known;
    const panner = graph.createStereoPanner();
    panner.pan.value = place;
    panner.connect(output);
    panners.set(place, panner);
    return panner;
  }

  function waveformOf(harmonics: number[]): Waveform {
    const known = waveforms.get(harmonics);
    if (known) return known;
    const sines = Float32Array.of(0, ...harmonics);
    const waveform = graph.createPeriodicWave(new Float32Array(sines.length), sines);
    waveforms.set(harmonics, waveform);
    return waveform;
  }

  function sweep(param: SoundParam, { hz, from }: Sweep, startMs: number) {
    param.value = from?.hz ?? hz;
    if (!from) return;
    param.setValueAtTime(from.hz, timeOf(startMs));
    param.setTargetAtTime(hz, timeOf(startMs), from.slideMs / 1000);
  }

  function follow(
    param: SoundParam,
    { initial, changes }: Curve,
    convert: (value: number) => number,
  ) {
    param.value = convert(initial);
    changes.forEach(({ tMs, value }, index) => {
      const reachedMs = Math.min(tMs + GLIDE_MS, changes[index + 1]?.tMs ?? Infinity);
      param.setValueAtTime(convert(changes[index - 1]?.value ?? initial), timeOf(tMs));
      param.linearRampToValueAtTime(convert(value), timeOf(reachedMs));
    });
  }

  function sourceFor({ wave, startMs, isDrum }: Tone): SoundSource {
    if (!wave) {
      const source = graph.createBufferSource();
      source.buffer = noise;
      source.loop = true;
      return source;
    }
    const oscillator = graph.createOscillator();
    oscillator.setPeriodicWave(waveformOf(wave.harmonics));
    sweep(oscillator.frequency, wave.pitch, startMs);
    follow(oscillator.detune, wave.bend, (bend) => (isDrum ? 0 : bend + semitones) * 100);
    return oscillator;
  }

  function filterFor({ filter, startMs }: Tone): SoundNode | null {
    if (!filter) return null;
    const node = graph.createBiquadFilter();
    node.type = filter.type;
    sweep(node.frequency, filter.cutoff, startMs);
    return node;
  }

  /** Most tones keep one volume, which goes into their envelope and saves a node. */
  function faderFor({ volume }: Tone): SoundNode | null {
    if (volume.changes.length === 0) return null;
    const node = graph.createGain();
    follow(node.gain, volume, gainOf);
    return node;
  }

  function envelopeFor(tone: Tone, peak: number): SoundNode {
    const { startMs, letGoMs, envelope } = tone;
    const node = graph.createGain();
    const peakTime = timeOf(startMs + envelope.attackMs);
    node.gain.value = 0;
    node.gain.setValueAtTime(0, timeOf(startMs));
    node.gain.linearRampToValueAtTime(peak, peakTime);
    node.gain.setTargetAtTime(peak * envelope.sustain, peakTime, envelope.decayMs / 1000);
    node.gain.setValueAtTime(peak * heldLevelAt(tone, letGoMs), timeOf(letGoMs));
    node.gain.setTargetAtTime(0, timeOf(letGoMs), envelope.releaseMs / 1000);
    return node;
  }

  return {
    play(tone: Tone) {
      const source = sourceFor(tone);
      const fader = faderFor(tone);
      const peak = gain * tone.peakGain * (fader ? 1 : gainOf(tone.volume.initial));
      let last: SoundNode = source;
      for (const node of [filterFor(tone), envelopeFor(tone, peak), fader, pannerAt(tone.pan)]) {
        if (!node) continue;
        last.connect(node);
        last = node;
      }
      source.start(timeOf(tone.startMs - RUN_UP_MS));
      source.stop(timeOf(tone.endMs));
    },
  };
}
