import { formatTime } from '../../lib/formatTime';
import type { Look, RenderJob, Aspect } from '../../show/render';

export const LOOK_NAMES: Record<Look, string> = { porch: 'Porch', projector: 'Projector' };

export const ASPECT_NAMES: Record<Aspect, string> = {
  landscape: 'Landscape',
  portrait: 'Portrait',
  square: 'Square',
};

/** Such as "Porch · 720p · 0:45". */
export function describeVideo({ look, resolution, startMs, endMs }: RenderJob): string {
  return `${LOOK_NAMES[look]} · ${resolution}p · ${formatTime(endMs - startMs)}`;
}
