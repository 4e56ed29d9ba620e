import { pronounceLyrics } from './pronounceLyrics';
import { oneAtATime } from '../../lib/oneAtATime';
import type { Assets } from '../../services/assets';
import type { Library } from '../../storage/library';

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
