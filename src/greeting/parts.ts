import { lengthInVoice } from './changeVoice';
import type { Speech } from './speech';
import { type VoiceName, VOICES } from './voices';
import { firstFreeName } from '../lib/firstFreeName';
import type { Span } from '../lib/spans';

const MAX_GREETING_MS = 60_000;

export interface Speaker {
  /** Numbered from 1. */
  pumpkin: number;
  voice: VoiceName;
}

/** A greeting is a list of these. */
export interface Part extends Speaker {
  speech: Speech;
}

export type TimedPart = Part & Span;

/** How much longer can be recorded. */
export function timeLeftMs(parts: readonly Part[]): number {
  return parts.reduce((leftMs, { speech }) => leftMs - speech.durationMs, MAX_GREETING_MS);
}

/** The pumpkins take turns, each in the voice that it last spoke in. */
export function nextSpeaker(parts: readonly Speaker[], pumpkinCount: number): Speaker {
  const pumpkin = ((parts.at(-1)?.pumpkin ?? 0) % pumpkinCount) + 1;
  return { pumpkin, voice: parts.findLast((part) => part.pumpkin === pumpkin)?.voice ?? 'Mine' };
}

/** When each part is heard. The quiet that is kept around their words sets them apart. */
export function timeParts(parts: readonly Part[], fromMs = 0): TimedPart[] {
  let endMs = fromMs;
  return parts.map((part) => {
    const startMs = endMs;
    endMs += lengthInVoice(part.speech, VOICES[part.voice]);
    return { ...part, startMs, endMs };
  });
}

/** Such as "My greeting", "Witch greeting" or "Monster and Ghost greeting 2". */
export function greetingName(parts: readonly Speaker[], takenNames: readonly string[]): string {
  const voices = new Set(parts.map((part) => part.voice).filter((voice) => voice !== 'Mine'));
  const name = `${[...voices].slice(0, 2).join(' and ') || 'My'} greeting`;
  return firstFreeName(takenNames, (number) => (number === 1 ? name : `${name} ${number}`));
}
