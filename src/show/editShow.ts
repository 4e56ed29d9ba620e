import type { Show } from './show';
import type { Library } from '../storage/library';

export function editShow(library: Library, showId: string, changes: Partial<Show>): void {
  library.shows.update(showId, { ...changes, updatedAt: Date.now() });
}
