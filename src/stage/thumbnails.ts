import { FACE_SIZE } from './outline';
import { PNG, type SkiaApi } from './skia';
import { drawPortrait, snapshot } from './snapshot';
import { mouthOf } from '../choreography/mouth';
import { stillPose } from '../choreography/pose';
import type { Face } from '../show/pumpkin';

/** The part of a face that a picture shows, in the face's own units. */
export interface Crop {
  centerY: number;
  width: number;
  height: number;
  /** A close-up needs a tight glow, or the light of other parts would show its edges. */
  glow: number;
}

/** With room for the glow to fade out. */
export const WHOLE_FACE: Crop = { centerY: 3, width: 212, height: 212, glow: 0.8 };

/** Half open shows a mouth's teeth best. */
const POSE = stillPose(mouthOf('ah', 0.45));

/** More than any one screen shows, and a few megabytes at most. */
const MOST_KEPT = 100;

/** Makes pictures of faces as data URIs, and remembers the latest. */
export function createThumbnails(skia: SkiaApi) {
  const kept = new Map<string, string>();

  function draw(face: Face, crop: Crop, width: number): string {
    const scale = width / crop.width;
    const height = Math.round(scale * crop.height);
    const spot = { x: width / 2, y: height / 2 - scale * crop.centerY, size: scale * FACE_SIZE };
    const png = snapshot(skia, { width, height }, PNG, (canvas) =>
      drawPortrait(skia, canvas, face, POSE, spot, crop.glow),
    );
    return `data:image/png;base64,${png}`;
  }

  return (face: Face, crop: Crop, widthPixels: number): string => {
    const key = JSON.stringify([face, crop, widthPixels]);
    const uri = kept.get(key) ?? draw(face, crop, widthPixels);
    kept.set(key, uri);
    const [oldest] = kept.keys();
    if (oldest && kept.size > MOST_KEPT) kept.delete(oldest);
    return uri;
  };
}
