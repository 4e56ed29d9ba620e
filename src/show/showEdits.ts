import type { Direction } from './direction';
import { copyName, showName } from './names';
import type { Cast } from './newShow';
import type { Pumpkin } from './pumpkin';
import type { Show } from './show';
import type { Library } from '../storage/library';

export function newestFirst(shows: readonly Show[]): Show[] {
  return [...shows].sort((a, b) => b.createdAt - a.createdAt);
}

export function createShowEdits({ shows, directions, transaction }: Library, newId: () => string) {
  function edit(showId: string, changes: Partial<Show>) {
    shows.update(showId, { ...changes, updatedAt: Date.now() });
  }

  return {
    rename: (show: Show, name: string) => edit(show.id, { name: showName(name) }),

    changeCast: (show: Show, changes: Partial<Cast>) => edit(show.id, changes),

    /** Null gives back the whole song. */
    trim: (show: Show, range: Show['range']) => edit(show.id, { range }),

    /** Pumpkins are numbered from 1. */
    changePumpkin(show: Show, number: number, changes: Partial<Pumpkin>) {
      const pumpkins = show.pumpkins.map((pumpkin, index) =>
        index === number - 1 ? { ...pumpkin, ...changes } : pumpkin,
      );
      edit(show.id, { pumpkins });
    },

    direct(direction: Direction) {
      transaction(() => {
        directions.put(direction);
        edit(direction.id, {});
      });
    },

    /** The copy shares the song. Videos stay with the original. */
    duplicate(show: Show): Show {
      const takenNames = shows.all().map((other) => other.name);
      const name = copyName(show.name, takenNames);
      const now = Date.now();
      const copy = { ...show, id: newId(), name, createdAt: now, updatedAt: now };
      const direction = directions.get(show.id);
      transaction(() => {
        shows.put(copy);
        if (direction) directions.put({ ...direction, id: copy.id });
      });
      return copy;
    },
  };
}
