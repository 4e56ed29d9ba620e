import type { Shot } from './planShots';
import { clamp, easeInOut, mix } from '../../lib/curves';
import type { Size } from '../../stage/layout';
import type { Band, Seat } from '../../stage/scenery/seating';

/** The part of a scene that fills the picture. */
export interface View {
  left: number;
  top: number;
  /** Its share of the scene's width, and of its height. */
  share: number;
  closeness: number;
}

export type FramedShot = Pick<Shot, 'atMs' | 'glideMs'> & { view: View };

export const WHOLE_SCENE: View = { left: 0, top: 0, share: 1, closeness: 0 };

/** Every phone's GPU takes a picture this long, and scenery is painted for the closest view. */
const LONGEST_TEXTURE = 4096;
const CLOSEST_ZOOM = 2.6;

/** What a close-up holds around a seat, in pumpkin widths: the stem, a hop and the name. */
const AROUND = { side: 0.6, above: 1.04, below: 0.09 };

/** Aims each shot, so that its pumpkins fill the picture between the heights of `window`. */
export function frameShots(shots: Shot[], size: Size, seats: Seat[], window: Band): FramedShot[] {
  const closestZoom = Math.min(CLOSEST_ZOOM, LONGEST_TEXTURE / Math.max(size.width, size.height));

  function closeUpOf(on: Seat[]): View {
    const left = Math.min(...on.map(({ x, width }) => x - AROUND.side * width));
    const right = Math.max(...on.map(({ x, width }) => x + AROUND.side * width));
    const top = Math.min(...on.map(({ y, width }) => y - AROUND.above * width));
    const bottom = Math.max(...on.map(({ y, width }) => y + AROUND.below * width));
    const needed = Math.max(
      (right - left) / size.width,
      (bottom - top) / (window.bottom - window.top),
    );
    const share = clamp(needed, 1 / closestZoom, 1);
    return {
      left: clamp((left + right - share * size.width) / 2, 0, (1 - share) * size.width),
      top: clamp(
        (top + bottom - share * (window.top + window.bottom)) / 2,
        0,
        (1 - share) * size.height,
      ),
      share,
      closeness: 1,
    };
  }

  return shots.map(({ atMs, glideMs, on, closeness }) => {
    const closeUp = closeUpOf(seats.filter((_, index) => on.includes(index + 1)));
    return { atMs, glideMs, view: mixViews(WHOLE_SCENE, closeUp, closeness) };
  });
}

export const closestZoomOf = (shots: FramedShot[]) =>
  Math.max(1, ...shots.map(({ view }) => 1 / view.share));

function mixViews(from: View, to: View, progress: number): View {
  'worklet';
  return {
    left: mix(from.left, to.left, progress),
    top: mix(from.top, to.top, progress),
    share: mix(from.share, to.share, progress),
    closeness: mix(from.closeness, to.closeness, progress),
  };
}

/** With no shots, the camera holds the whole scene. */
export function viewAt(shots: readonly FramedShot[], tMs: number): View {
  'worklet';
  let held = WHOLE_SCENE;
  for (const { atMs, glideMs, view } of shots) {
    if (tMs < atMs - glideMs) break;
    if (tMs < atMs) return mixViews(held, view, easeInOut(1 - (atMs - tMs) / glideMs));
    held = view;
  }
  return held;
}
