import { hearLine } from './hearLine';
import { sungLines } from './lines';
import { CannotTimeError } from './LyricsError';
import { type LyricsSource, readTimedLyrics } from './lyricsFile';
import { type Pronounce, pronouncerFor } from './pronouncing/pronounce';
import { readStanzas, type UntimedLine } from './readStanzas';
import { timeWords } from './timing/timeWords';
import { runInSlices, type Watch, type Work } from './timing/work';
import { writtenWords } from './timing/writtenWords';
import type { PhoneTrack } from '../analysis/phones';
import type { Analysis } from '../analysis/types';
import type { Assets } from '../services/assets';
import type { LyricLine, Lyrics } from '../show/direction';

/** A few words in another script are timed by their neighbors. */
const LEAST_LATIN_SHARE = 0.8;

interface Context extends Watch {
  assets: Assets;
  analysis: Pick<Analysis, 'phones'>;
}

/**
 * Any lyrics, timed: by their file if it has times, or else by listening to the song.
 * Throws `LyricsError`, which is a `CannotTimeError` if tapping along could still time them.
 */
export async function importLyrics(source: LyricsSource, context: Context): Promise<Lyrics> {
  const timed = readTimedLyrics(source);
  const stanzas = timed ? [timed.lines] : readStanzas(source.text);
  const pronounce = await loadPronouncer(context.assets, stanzas.flat());
  const work = timed
    ? addPronunciations(timed, pronounce)
    : listen(source.name, stanzas, pronounce, context.analysis.phones);
  return runInSlices(hearingEachLine(work, context.analysis.phones), context);
}

/** The show's score will ask for every line at once. Heard now, with rests, they are ready by then. */
function* hearingEachLine(work: Work<Lyrics>, track: PhoneTrack): Work<Lyrics> {
  const lyrics = yield* work;
  for (const { lead, endMs } of sungLines(lyrics)) {
    if (lead) hearLine(lead, endMs, track);
    yield 1;
  }
  return lyrics;
}

/** Pronounces words in the language of these lines. */
export async function loadPronouncer(assets: Assets, lines: UntimedLine[]): Promise<Pronounce> {
  return pronouncerFor(textOf(lines), await assets.read('dictionary'));
}

function* addPronunciations(lyrics: Lyrics, pronounce: Pronounce): Work<Lyrics> {
  const lines: LyricLine[] = [];
  for (const line of lyrics.lines) {
    lines.push({ ...line, pronunciations: pronounce(line.text) });
    yield lines.length / lyrics.lines.length;
  }
  return { ...lyrics, lines };
}

function* listen(
  sourceName: string,
  stanzas: UntimedLine[][],
  pronounce: Pronounce,
  track: PhoneTrack,
): Work<Lyrics> {
  const written = stanzas.flat();
  if (!isInLatinLetters(textOf(written))) {
    throw new CannotTimeError('The app can listen only for words in Latin letters.');
  }
  const lines = yield* timeWords(yield* writtenWords(stanzas, pronounce), track);
  if (!lines) throw new CannotTimeError("These don't sound like the words of this song.");

  const sung = ` ${textOf(lines)} `;
  const unsung = written.map((line) => line.text).filter((text) => !sung.includes(` ${text} `));
  return { sourceName, lines, unsung: [...new Set(unsung)], shiftMs: 0 };
}

function isInLatinLetters(text: string): boolean {
  const count = (letter: RegExp) => text.match(letter)?.length ?? 0;
  return count(/\p{Script=Latin}/gu) >= LEAST_LATIN_SHARE * count(/\p{L}/gu);
}

function textOf(lines: readonly UntimedLine[]): string {
  return lines.map((line) => line.text).join(' ');
}
