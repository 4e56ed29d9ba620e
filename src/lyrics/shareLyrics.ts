import { shiftedLines } from './lines';
import { withHeardWords } from './timedLines';
import { writeLrc } from './writeLrc';
import type { Analysis } from '../analysis/types';
import { writeWhole } from '../lib/writeWhole';
import type { Services } from '../services';
import type { Lyrics } from '../show/direction';
import { fileNameOf } from '../show/names';
import { workPath } from '../storage/paths';

/** As `text/plain`, Android's file managers would add ".txt" to its name. */
const LRC_TYPE = 'application/octet-stream';

/** Shares the lyrics as they are sung: shifted, with their singers marked and their words timed. */
export async function shareLyrics(
  { files, sharing }: Pick<Services, 'files' | 'sharing'>,
  lyrics: Lyrics,
  song: { title: string; artist?: string; analysis: Analysis },
): Promise<void> {
  const file = writeLrc(withHeardWords(shiftedLines(lyrics), song.analysis.phones), {
    title: lyrics.title ?? song.title,
    artist: lyrics.artist ?? song.artist,
  });
  // Android's apps may read it long after the share sheet closes, so it stays until the next launch.
  const path = workPath(`lyrics/${fileNameOf(song.title, 'lrc')}`);
  await writeWhole(files, path, (writer) => writer.append(new TextEncoder().encode(file)));
  await sharing.shareFile(path, LRC_TYPE);
}
