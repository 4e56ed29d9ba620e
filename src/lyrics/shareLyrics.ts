import { shiftedLines } from './lines';
import { writeLrc } from './writeLrc';
import { writeWhole } from '../lib/writeWhole';
import type { Services } from '../services';
import type { Lyrics } from '../show/direction';
import { workPath } from '../storage/paths';

/** Android's apps may read it long after the share sheet closes, so it stays until the next launch. */
const SHARED_PATH = workPath('lyrics.lrc');

/** As `text/plain`, Android's file managers would save it as "lyrics.lrc.txt". */
const LRC_TYPE = 'application/octet-stream';

/** Shares the lyrics as they are sung: shifted, and with their singers marked. */
export async function shareLyrics(
  { files, sharing }: Pick<Services, 'files' | 'sharing'>,
  lyrics: Lyrics,
): Promise<void> {
  const bytes = new TextEncoder().encode(writeLrc(shiftedLines(lyrics)));
  await writeWhole(files, SHARED_PATH, (writer) => writer.append(bytes));
  await sharing.shareFile(SHARED_PATH, LRC_TYPE);
}
