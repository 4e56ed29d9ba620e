import { frameAt } from './mouthTiming';
import { type Analysis, type Viseme, VISEMES } from '../analysis/types';
import { hearLine } from '../lyrics/hearLine';
import { sungLines } from '../lyrics/lines';
import type { PlacedWord } from '../lyrics/timing/placeWords';
import { isVowel, soundsOf } from '../lyrics/timing/sounds';
import type { Lyrics } from '../show/direction';

/** The other consonants are made inside the mouth, which meanwhile keeps the nearest vowel's shape. */
const PHONES_OF: [Viseme, string][] = [
  ['ah', 'aa ae ah a aw ay eh'],
  ['ee', 'ih iy i e ey'],
  ['oh', 'ao ow o oy er'],
  ['oo', 'uh uw u w'],
  ['mbp', 'm b p'],
  ['fv', 'f v'],
  ['l', 'l'],
];
const SHAPES = new Map(
  PHONES_OF.flatMap(([viseme, phones]) =>
    soundsOf(phones).map((sound) => [sound, VISEMES.indexOf(viseme)] as const),
  ),
);

/** The mouth's shapes, with those of known words in place of the model's guesses. Rests stay. */
export function shapesWithWords({ mouth, phones }: Analysis, lyrics?: Lyrics | null): Uint8Array {
  if (!lyrics) return mouth.visemes;
  const visemes = mouth.visemes.slice();
  for (const { lead, endMs } of sungLines(lyrics)) {
    const words = lead && hearLine(lead, endMs, phones);
    for (const word of words ?? []) showWord(visemes, word);
  }
  return visemes;
}

function showWord(visemes: Uint8Array, { sounds }: PlacedWord): void {
  let vowel = sounds.find(({ sound }) => isVowel(sound))?.sound;
  for (const { sound, startMs, endMs } of sounds) {
    if (isVowel(sound)) vowel = sound;
    const shape = SHAPES.get(sound) ?? SHAPES.get(vowel ?? sound);
    const end = frameAt(endMs);
    for (let frame = frameAt(startMs); shape && frame < end; frame++) {
      if (visemes[frame]) visemes[frame] = shape;
    }
  }
}
