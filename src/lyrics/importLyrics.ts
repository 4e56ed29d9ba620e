import { textOf } from './lines';
import { CannotTimeError } from './LyricsError';
import { type LyricsSource, readTimedLyrics } from './lyricsFile';
import type { Pronounce } from './pronouncing/pronounce';
import { loadPronouncer, pronounceLyrics } from './pronouncing/pronounceLyrics';
import { readStanzas, type UntimedLine } from './readStanzas';
import { timeWords } from './timing/timeWords';
import { runInSlices, type Work } from './timing/work';
import { writtenWords } from './timing/writtenWords';
import type { Analysis } from '../analysis/types';
import type { Watch } from '../lib/watch';
import type { Assets } from '../services/assets';
import type { Lyrics } from '../show/direction';

/** A few words in another script are timed by their neighbors. */
const LEAST_LATIN_SHARE = 0.8;

interface Context extends Watch {
  assets: Assets;
  analysis: Analysis;
}

/**
 * Any lyrics, timed: by their file if it has times, or else by listening to the song.
 * Throws `LyricsError`, which is a `CannotTimeError` if tapping along could still time them.
 */
export async function importLyrics(source: LyricsSource, context: Context): Promise<Lyrics> {
  const timed = readTimedLyrics(source);
  if (timed) return pronounceLyrics(timed, context.assets, context);

  const stanzas = readStanzas(source.text);
  const pronounce = await loadPronouncer(context.assets, stanzas.flat());
  return runInSlices(timeByListening(source.name, stanzas, pronounce, context.analysis), context);
}

function* timeByListening(
  sourceName: string,
  stanzas: UntimedLine[][],
  pronounce: Pronounce,
  analysis: Analysis,
): Work<Lyrics> {
  const written = stanzas.flat();
  if (!isInLatinLetters(textOf(written))) {
    throw new CannotTimeError('The app can listen only for words in Latin letters.');
  }
  const lines = yield* timeWords(yield* writtenWords(stanzas, pronounce), analysis);
  if (!lines) throw new CannotTimeError("These don't sound like the words of this song.");

  const sung = ` ${textOf(lines)} `;
  const unsung = written.map((line) => line.text).filter((text) => !sung.includes(` ${text} `));
  return { sourceName, lines, unsung: [...new Set(unsung)], shiftMs: 0 };
}

function isInLatinLetters(text: string): boolean {
  const count = (letter: RegExp) => text.match(letter)?.length ?? 0;
  return count(/\p{Script=Latin}/gu) >= LEAST_LATIN_SHARE * count(/\p{L}/gu);
}
