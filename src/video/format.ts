import type { Span } from '../lib/spans';
import { FRAMES_PER_SECOND, type PictureFormat } from '../services/video';
import type { RenderJob } from '../show/render';
import { SCENE_SIZES } from '../stage/scenery/seating';

/** About 4 Mbit/s at 720p and 8 at 1080p, which keeps the glow from breaking into blocks. */
const BITS_PER_PIXEL_SECOND = 4;

export function pictureFormat({
  aspect,
  resolution,
}: Pick<RenderJob, 'aspect' | 'resolution'>): PictureFormat {
  const size = SCENE_SIZES[aspect];
  const scale = resolution / Math.min(size.width, size.height);
  const width = Math.round(size.width * scale);
  const height = Math.round(size.height * scale);
  return { width, height, bitsPerSecond: width * height * BITS_PER_PIXEL_SECOND };
}

export function framesIn({ startMs, endMs }: Span): number {
  return Math.ceil(((endMs - startMs) * FRAMES_PER_SECOND) / 1000);
}
