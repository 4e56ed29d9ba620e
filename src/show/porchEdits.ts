import type { Layout } from './layout';
import type { Playlist } from './playlist';
import type { Show } from './show';
import type { Library } from '../storage/library';

export function createPorchEdits({ playlist, porch, shows, transaction }: Library) {
  function alignShow(show: Show, stageLayout: Layout | null) {
    shows.update(show.id, { stageLayout, updatedAt: Date.now() });
  }

  return {
    alignShow,

    /** The show in which it was aligned gives up its own alignment. */
    align(layout: Layout, alignedIn?: Show) {
      transaction(() => {
        porch.update({ layout });
        if (alignedIn?.stageLayout) alignShow(alignedIn, null);
      });
    },

    forgetLayout: () => porch.update({ layout: null }),

    changePlaylist(changes: Partial<Playlist>) {
      playlist.update(changes);
    },
  };
}
