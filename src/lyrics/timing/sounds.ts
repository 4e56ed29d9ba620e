import { PHONE_RATE_HZ, PHONES } from '../../analysis/phones';
import { wordsOf } from '../lines';

/** Words are timed in steps of two of the phone track's frames. Single frames do no better. */
export const FRAMES_PER_STEP = 2;
export const STEP_MS = (1000 * FRAMES_PER_STEP) / PHONE_RATE_HZ;

/** An index into `PHONES`, or one of the two kinds of gap. */
export type Sound = number;
/** Between two words of a line. */
export const PAUSE: Sound = PHONES.length;
/** Between two lines. It may hold singing that the lyrics leave out. */
export const BREAK: Sound = PHONES.length + 1;

const SOUNDS = new Map<string, Sound>(PHONES.map((phone, index) => [phone, index]));
const VOWELS = PHONES.map((phone) => /^[aeiou]/.test(phone));

export function soundsOf(pronunciation: string): Sound[] {
  return wordsOf(pronunciation).flatMap((phone) => SOUNDS.get(phone) ?? []);
}

export function isVowel(sound: Sound): boolean {
  return VOWELS[sound] ?? false;
}

/** A word that can't be pronounced, such as a dash, takes whatever time the others leave it. */
export function soundsOfWord(pronunciation: string): Sound[] {
  return pronunciation === '' ? [BREAK] : soundsOf(pronunciation);
}
