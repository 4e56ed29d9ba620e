import { sine } from './measureSound';
import { soundInMemory } from './soundInMemory';
import { findSpeech } from '../../src/greeting/speech';
import { MICROPHONE_RATE } from '../../src/services/microphone';
import { toPcm } from '../../src/sound/toPcm';

export function recordingOfSounds(...sounds) {
  const samples = toPcm([Float32Array.from(sounds.flatMap((sound) => [...sound]))]);
  return soundInMemory({ sampleRate: MICROPHONE_RATE, channels: 1 }, samples);
}

/** A part of a greeting whose words are one second of 220 Hz. */
export async function spokenPart({ voice = 'Mine', pumpkin = 1, level = 0.3 } = {}) {
  return { voice, pumpkin, speech: await findSpeech(recordingOfSounds(sine({ ms: 1000, level }))) };
}
