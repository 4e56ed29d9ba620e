import type { Look, RenderJob, Shape } from '../../../library/records/render';
import { formatTime } from '../../../ui/formatTime';

export const LOOK_NAMES: Record<Look, string> = { porch: 'Porch', projector: 'Projector' };

export const SHAPE_NAMES: Record<Shape, string> = {
  landscape: 'Landscape',
  portrait: 'Portrait',
  square: 'Square',
};

/** Such as "Porch · 720p · 0:45". */
export function describeVideo({ look, resolution, startMs, endMs }: RenderJob): string {
  return `${LOOK_NAMES[look]} · ${resolution}p · ${formatTime(endMs - startMs)}`;
}
