import { type Pronounce, pronouncerFor } from './pronounce';
import type { Watch } from '../../lib/watch';
import type { Assets } from '../../services/assets';
import type { LyricLine, Lyrics } from '../../show/direction';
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
