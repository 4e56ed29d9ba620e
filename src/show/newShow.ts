import { DEFAULT_PUMPKINS } from './characters';
import { showName } from './names';
import type { Show } from './show';
import type { Song } from './song';

export type Cast = Pick<Show, 'pumpkins' | 'pumpkinCount' | 'shareMode' | 'energy'>;

export const DEFAULT_CAST: Cast = {
  pumpkins: DEFAULT_PUMPKINS,
  pumpkinCount: 1,
  shareMode: 'auto',
  energy: 'lively',
};

export function newShow(id: string, song: Song, cast?: Partial<Cast>): Show {
  const now = Date.now();
  return {
    id,
    name: showName(song.title),
    songId: song.id,
    ...DEFAULT_CAST,
    ...cast,
    stageLayout: null,
    createdAt: now,
    updatedAt: now,
  };
}
