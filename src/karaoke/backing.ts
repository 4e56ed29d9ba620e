import { readMidi } from './midi/readMidi';
import type { PromptLine } from './prompter';
import { arrange, type Arrangement } from './synth/arrange';
import { neutralIntensity } from '../analysis/intensity';
import type { Analysis } from '../analysis/types';
import type { Band } from '../choreography/live/liveScoreFor';
import type { Wav } from '../sound/wav';

export interface AudioBacking {
  kind: 'audio';
  sound: Wav;
  analysis: Analysis;
}

export interface MidiBacking {
  kind: 'midi';
  arrangement: Arrangement;
  lines: PromptLine[];
  band: Band;
}

export type Backing = AudioBacking | MidiBacking;

/** Throws `MidiError`, or `NotUnicodeError` until given an encoding. */
export async function readMidiBacking(bytes: Uint8Array, encoding?: string): Promise<MidiBacking> {
  const song = await readMidi(bytes, encoding);
  const { lines, beatsMs, durationMs } = song;
  const band = { durationMs, beatsMs, intensity: neutralIntensity(durationMs) };
  return { kind: 'midi', arrangement: await arrange(song), lines, band };
}

export function inKey(backing: MidiBacking, semitones: number): MidiBacking {
  return { ...backing, arrangement: { ...backing.arrangement, semitones } };
}
