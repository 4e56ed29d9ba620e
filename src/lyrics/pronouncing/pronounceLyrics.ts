import { type Pronounce, pronouncerFor } from './pronounce';
import { oneAtATime } from '../../lib/oneAtATime';
import type { Watch } from '../../lib/watch';
import type { Assets } from '../../services/assets';
import type { LyricLine, Lyrics } from '../../show/direction';
import type { Library } from '../../storage/library';
import { textOf } from '../lines';
import { runInSlices, type Work } from '../timing/work';

/** Pronounces words in the language of these lines. */
export async function loadPronouncer(
  assets: Assets,
  lines: readonly Pick<LyricLine, 'text'>[],
): Promise<Pronounce> {
  return pronouncerFor(textOf(lines), await assets.read('dictionary'));
}

export async function pronounceLyrics(lyrics: Lyrics, assets: Assets, watch: Watch = {}) {
  return runInSlices(pronounceLines(lyrics, await loadPronouncer(assets, lyrics.lines)), watch);
}

function* pronounceLines(lyrics: Lyrics, pronounce: Pronounce): Work<Lyrics> {
  const lines: LyricLine[] = [];
  for (const line of lyrics.lines) {
    lines.push({ ...line, pronunciations: line.pronunciations ?? pronounce(line.text) });
    yield lines.length / lyrics.lines.length;
  }
  return { ...lyrics, lines };
}

/** Lines that were tapped, corrected or stored in format 1 shape no mouth until they are pronounced. */
export function keepLyricsPronounced(assets: Assets, { directions }: Pick<Library, 'directions'>) {
  const inTurn = oneAtATime();

  async function pronounceAll() {
    for (const { id, lyrics } of directions.all()) {
      if (!lyrics || lyrics.lines.every((line) => line.pronunciations)) continue;
      const pronounced = await pronounceLyrics(lyrics, assets);
      // An edit made meanwhile stands, and gets a turn of its own.
      if (directions.get(id)?.lyrics === lyrics) directions.update(id, { lyrics: pronounced });
    }
  }

  const takeTurn = () => void inTurn(pronounceAll).catch(console.warn);
  directions.subscribe(takeTurn);
  takeTurn();
}
