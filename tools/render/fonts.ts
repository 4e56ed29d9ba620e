import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { SkiaApi } from '../../src/stage/skia';
import type { SceneFiles } from '../../src/video/scene';
import { assetPath } from '../node/assets';

const UNSEEN = /[\s\p{Default_Ignorable_Code_Point}]/gu;
const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}]/u;

function findFont(character: string): string {
  const family = EMOJI.test(character) ? 'emoji' : 'serif';
  const pattern = `${family}:charset=${character.codePointAt(0)?.toString(16)}`;
  try {
    return execFileSync('fc-match', ['--format', '%{file}', pattern], { encoding: 'utf8' });
  } catch (cause) {
    throw new Error(`Finding a font for "${character}" needs fontconfig's fc-match`, { cause });
  }
}

/** The app's font, and this computer's for what that lacks. Skia on Node finds none by itself. */
export function fontsFor(skia: SkiaApi, text: string): SceneFiles['fonts'] {
  function open(path: string) {
    const file = readFileSync(path);
    return { file, typeface: skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(file)) };
  }
  const own = open(assetPath('headingFont'));
  const others: (typeof own)[] = [];
  const canShow = (character: string) =>
    [own, ...others].some(({ typeface }) => typeface?.getGlyphIDs(character)[0]);

  // Emoji come first, since a text font may have a plain outline of one.
  const characters = [...new Set(text.replace(UNSEEN, ''))];
  for (const character of [...characters.filter((each) => EMOJI.test(each)), ...characters]) {
    if (!canShow(character)) others.push(open(findFont(character)));
    if (!canShow(character))
      throw new Error(`No font on this computer has "${character}". Install one, such as Noto.`);
  }
  return [own.file, ...others.map(({ file }) => file)];
}
