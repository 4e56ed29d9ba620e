import { DEFAULT_PUMPKINS } from './characters';
import { showName } from './names';
import type { PorchPumpkins } from './porch';
import type { Show } from './show';
import type { Song } from './song';

export type Cast = Pick<Show, 'pumpkins' | 'pumpkinCount' | 'ownFaces' | 'shareMode' | 'energy'>;

export const DEFAULT_CAST: Cast = {
  pumpkins: DEFAULT_PUMPKINS,
  pumpkinCount: 1,
  ownFaces: false,
  shareMode: 'auto',
  energy: 'lively',
};

/** A part for each of the porch's pumpkins. The carvings are copied, to outlast the porch. */
export function castOf({ faces }: PorchPumpkins): Pick<Cast, 'pumpkins' | 'pumpkinCount'> {
  const pumpkins = DEFAULT_PUMPKINS.map((each, index) => ({
    ...each,
    face: faces[index] ?? each.face,
  }));
  return { pumpkins, pumpkinCount: faces.length };
}

export function newShow(id: string, song: Song, cast?: Partial<Cast>): Show {
  const now = Date.now();
  return {
    id,
    name: showName(song.title),
    songId: song.id,
    ...DEFAULT_CAST,
    ...cast,
    range: null,
    createdAt: now,
    updatedAt: now,
  };
}
