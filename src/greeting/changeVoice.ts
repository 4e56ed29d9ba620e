import type { Speech } from './speech';
import type { Swing, Voice } from './voices';
import type { SoundGraph, SoundGraphs, SoundNode, SoundParam } from '../services/soundGraphs';
import { decodeSamples } from '../sound/decodeSamples';
import { createLimiter } from '../sound/limiter';
import { soundFramesIn } from '../sound/soundFramesIn';

/** About -14 LUFS, which stands well beside a song. */
const SPEECH_LEVEL = 0.15;

/** Renders speech in a voice, on native nodes, at one loudness however loudly it was spoken. */
export async function changeVoice(
  soundGraphs: SoundGraphs,
  speech: Speech,
  voice: Voice,
): Promise<Float32Array> {
  const { sampleRate } = speech;
  const graph = soundGraphs.openOffline(
    soundFramesIn(lengthInVoice(speech, voice), sampleRate),
    sampleRate,
  );
  const buffer = await decodeSamples(graph, speech, speech.samples);
  const effects = createEffects(graph, voice);

  // Each layer has a source of its own, since on the phone a node can't feed two others.
  for (const { delayMs, gain, vibrato } of voice.layers) {
    const source = graph.createBufferSource();
    source.buffer = buffer;
    source.playbackRate.value = voice.speed;
    if (vibrato) swing(graph, source.playbackRate, vibrato);
    const volume = graph.createGain();
    volume.gain.value = (gain * SPEECH_LEVEL) / speech.level;
    source.connect(volume);
    volume.connect(effects);
    source.start(delayMs / 1000);
  }

  const rendered = await graph.startRendering();
  // Reading the graph here keeps it from being collected while its thread renders.
  const frameCount = soundFramesIn(lengthInVoice(speech, voice), graph.sampleRate);
  return rendered.getChannelData(0).slice(0, frameCount);
}

/** In milliseconds, to the end of the last echo. */
export function lengthInVoice({ durationMs }: Speech, { speed, layers }: Voice): number {
  return Math.ceil(durationMs / speed) + Math.max(...layers.map((layer) => layer.delayMs));
}

/** The input of a chain that ends at the graph's output. */
function createEffects(graph: SoundGraph, { roughness, filters }: Voice): SoundNode {
  const input = graph.createGain();
  if (roughness) swing(graph, input.gain, roughness);
  let last: SoundNode = input;
  for (const { type, hz, db = 0 } of filters) {
    const filter = graph.createBiquadFilter();
    filter.type = type;
    filter.frequency.value = hz;
    filter.gain.value = db;
    last.connect(filter);
    last = filter;
  }
  last.connect(createLimiter(graph));
  return input;
}

function swing(graph: SoundGraph, param: SoundParam, { hz, depth }: Swing): void {
  const oscillator = graph.createOscillator();
  oscillator.frequency.value = hz;
  const size = graph.createGain();
  size.gain.value = depth;
  oscillator.connect(size);
  size.connect(param);
  oscillator.start(0);
}
