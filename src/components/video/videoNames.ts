import { formatTime } from '../../lib/formatTime';
import type { Look, RenderJob, Aspect } from '../../show/render';
import type { Library } from '../../storage/library';
import { NIGHT_NAME } from '../../video/videoFiles';

export const LOOK_NAMES: Record<Look, string> = {
  porch: 'Porch',
  graveyard: 'Graveyard',
  patch: 'Patch',
  photo: 'My photo',
  projector: 'Projector',
};

export const ASPECT_NAMES: Record<Aspect, string> = {
  landscape: 'Landscape',
  portrait: 'Portrait',
  square: 'Square',
};

export function nameOfVideo(shows: Pick<Library['shows'], 'get'>, { showId }: RenderJob): string {
  return showId ? (shows.get(showId)?.name ?? 'A show') : NIGHT_NAME;
}

/** Such as "Porch · 720p · 0:45". */
export function describeVideo({ look, resolution, startMs, endMs }: RenderJob): string {
  return `${LOOK_NAMES[look]} · ${resolution}p · ${formatTime(endMs - startMs)}`;
}
