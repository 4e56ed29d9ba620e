import type { Library } from './library';
import type { Show } from './records/show';

export function editShow(library: Library, showId: string, changes: Partial<Show>): void {
  library.shows.update(showId, { ...changes, updatedAt: Date.now() });
}
