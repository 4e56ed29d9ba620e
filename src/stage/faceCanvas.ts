import type { PathCommand, SkCanvas, SkPath } from '@shopify/react-native-skia';

import type { FacePaint } from './facePaints';
import type { Outline } from './outline';
import { CLOSE, LINE, MOVE, type SkiaApi } from './skia';

/** What one face is drawn with. */
export interface FaceCanvas {
  skia: SkiaApi;
  canvas: SkCanvas;
  facePaint: FacePaint;
}

/** The caller disposes of the path. */
export function trace({ skia }: FaceCanvas, outlines: Outline[]): SkPath {
  'worklet';
  const commands: PathCommand[] = [];
  for (const outline of outlines) {
    const last = outline[outline.length - 1];
    if (!last) continue;
    commands.push([MOVE, last.x, last.y], ...outline.map(({ x, y }) => [LINE, x, y]), [CLOSE]);
  }
  const path = skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error('Skia refused an outline');
  return path;
}
