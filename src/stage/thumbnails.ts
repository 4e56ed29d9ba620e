import { mouthOf } from '../choreography/mouth';
import { stillPose } from '../choreography/pose';
import type { Face } from '../library/records/pumpkin';
import type { SkiaApi } from './skia';
import { drawPortrait, snapshot } from './snapshot';

/** Half open shows a mouth's teeth best. */
const POSE = stillPose(mouthOf('ah', 0.3));

/** Leaves room for the glow to fade out. */
const FACE_SHARE = 0.88;

/** More than any one screen shows, and a few megabytes at most. */
const MOST_KEPT = 100;

/** Makes square pictures of faces as data URIs, and remembers the latest. */
export function createThumbnails(skia: SkiaApi): (face: Face, pixels: number) => string {
  const kept = new Map<string, string>();

  function draw(face: Face, pixels: number): string {
    const spot = { x: pixels / 2, y: pixels / 2, size: FACE_SHARE * pixels };
    const png = snapshot(skia, { width: pixels, height: pixels }, (canvas) =>
      drawPortrait(skia, canvas, face, POSE, spot),
    );
    return `data:image/png;base64,${png}`;
  }

  return (face, pixels) => {
    const key = [face.eyeStyle, face.noseStyle, face.mouthStyle, face.glowColor, pixels].join();
    const uri = kept.get(key) ?? draw(face, pixels);
    kept.set(key, uri);
    const [oldest] = kept.keys();
    if (oldest && kept.size > MOST_KEPT) kept.delete(oldest);
    return uri;
  };
}
