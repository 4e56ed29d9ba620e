import { DEFAULT_PUMPKINS } from './characters';
import { showName } from './names';
import type { Show } from './show';
import type { Song } from './song';

export type Cast = Pick<Show, 'pumpkinCount' | 'shareMode'>;

const ONE_PUMPKIN: Cast = { pumpkinCount: 1, shareMode: 'auto' };

export function newShow(id: string, song: Song, cast = ONE_PUMPKIN): Show {
  const now = Date.now();
  return {
    id,
    name: showName(song.title),
    songId: song.id,
    pumpkinCount: cast.pumpkinCount,
    shareMode: cast.shareMode,
    pumpkins: [...DEFAULT_PUMPKINS],
    stageLayout: null,
    createdAt: now,
    updatedAt: now,
  };
}
