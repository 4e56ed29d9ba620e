import { framesIn, pictureFormat } from './format';
import { FRAMES_PER_CLIP } from './makeVideo';
import type { Analysis } from '../analysis/types';
import type { Span } from '../lib/spans';
import type { RenderJob } from '../show/render';
import { SPARE_BYTES } from '../songs/space';
import type { VideoLimits } from '../unlock/limits';

export type RenderRequest = Pick<
  RenderJob,
  'showId' | 'look' | 'aspect' | 'resolution' | 'startMs' | 'endMs'
>;

/** Why a video won't be started. */
export interface Refusal {
  reason: 'badRange' | 'tooLong' | 'noSpace';
  /** Written for the user. */
  message: string;
}

/** Mouths move before the sound, and a breath comes before the first word. */
const LEAD_IN_MS = 200;

/** A song's record and its analysis can round its length differently. */
const SONG_END_SLACK_MS = 1000;

// Generous sizes: a porch frame as a JPEG, and a second of sound at 48 kHz in stereo, raw and as AAC.
const JPEG_BYTES_PER_PIXEL = 0.25;
const SOUND_BYTES_PER_SECOND = 210_000;

/** From the whole second before the first singing, for as long as is allowed. */
export function suggestedRange({ phrases, durationMs }: Analysis, limits: VideoLimits): Span {
  const firstSingingMs = phrases[0]?.startMs ?? 0;
  const startMs = Math.max(0, Math.floor((firstSingingMs - LEAD_IN_MS) / 1000) * 1000);
  return { startMs, endMs: Math.min(durationMs, startMs + limits.maxDurationMs) };
}

/** The most room that a video takes while it is made: the clips and the whole exist together. */
export function bytesNeeded(request: RenderRequest): number {
  const { width, height, bitsPerSecond } = pictureFormat(request);
  const seconds = (request.endMs - request.startMs) / 1000;
  const waitingFrames = Math.min(framesIn(request), FRAMES_PER_CLIP);
  const frameBytes = waitingFrames * width * height * JPEG_BYTES_PER_PIXEL;
  return SPARE_BYTES + frameBytes + seconds * (SOUND_BYTES_PER_SECOND + (2 * bitsPerSecond) / 8);
}

interface Circumstances {
  songMs: number;
  limits: VideoLimits;
  freeBytes: number;
}

/** The request at the best quality that the user's limits allow. */
export function withinLimits(request: RenderRequest, { maxResolution, watermark }: VideoLimits) {
  const resolution = request.resolution > maxResolution ? maxResolution : request.resolution;
  return { ...request, resolution, watermark };
}

export function refusalOf(
  request: RenderRequest,
  { songMs, limits, freeBytes }: Circumstances,
): Refusal | null {
  const { startMs, endMs } = request;
  const isInSong = startMs >= 0 && startMs < endMs && endMs <= songMs + SONG_END_SLACK_MS;
  if (!isInSong)
    return { reason: 'badRange', message: 'Choose a start and an end within the song.' };

  if (endMs - startMs > limits.maxDurationMs) {
    const seconds = limits.maxDurationMs / 1000;
    const message = `Free videos can be up to ${seconds} seconds long. Choose a shorter part, or unlock whole songs.`;
    return { reason: 'tooLong', message };
  }

  const missingMegabytes = Math.ceil((bytesNeeded(request) - freeBytes) / 1e6);
  if (missingMegabytes > 0) {
    const message = `This video needs ${missingMegabytes} MB more free space. Free some up, or choose a shorter part.`;
    return { reason: 'noSpace', message };
  }
  return null;
}
