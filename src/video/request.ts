import { framesIn, pictureFormat } from './format';
import { FRAMES_PER_CLIP } from './makeVideo';
import { formatBytes } from '../lib/formatBytes';
import { lengthMs } from '../lib/spans';
import type { RenderJob, VideoStyle } from '../show/render';
import { SPARE_BYTES } from '../songs/space';
import type { VideoLimits } from '../unlock/limits';

export type RenderRequest = VideoStyle &
  Pick<RenderJob, 'showId' | 'playlist' | 'delayMs' | 'resolution' | 'startMs' | 'endMs'>;

/** Why a video won't be started. */
export interface Refusal {
  reason: 'badRange' | 'tooLong' | 'tooLarge' | 'noSpace';
  /** Written for the user. */
  message: string;
}

/** A song's record and its analysis can round its length differently. */
const SONG_END_SLACK_MS = 1000;

// Generous sizes: a scenic frame as a JPEG, and a second of sound at 48 kHz in stereo, raw and as AAC.
const JPEG_BYTES_PER_PIXEL = 0.25;
const SOUND_BYTES_PER_SECOND = 210_000;

const AAC_BITS_PER_SECOND = 128_000;

/** The largest file on a FAT32 drive, which is what projectors read. */
const MAX_VIDEO_BYTES = 4e9;

/** The finished video's size, if the encoder uses every bit that it is allowed. */
export function videoBytes(request: RenderRequest): number {
  const seconds = lengthMs(request) / 1000;
  return (seconds * (pictureFormat(request).bitsPerSecond + AAC_BITS_PER_SECOND)) / 8;
}

/** The most room that a video takes while it is made: the clips and the whole exist together. */
export function bytesNeeded(request: RenderRequest): number {
  const { width, height, bitsPerSecond } = pictureFormat(request);
  const seconds = lengthMs(request) / 1000;
  const waitingFrames = Math.min(framesIn(request), FRAMES_PER_CLIP);
  const frameBytes = waitingFrames * width * height * JPEG_BYTES_PER_PIXEL;
  return SPARE_BYTES + frameBytes + seconds * (SOUND_BYTES_PER_SECOND + (2 * bitsPerSecond) / 8);
}

interface Circumstances {
  /** The length of the song, or of the night. */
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
  if (request.playlist && songMs === 0)
    return { reason: 'badRange', message: "None of the playlist's songs can be played." };

  const isInSong = startMs >= 0 && startMs < endMs && endMs <= songMs + SONG_END_SLACK_MS;
  if (!isInSong)
    return { reason: 'badRange', message: 'Choose a start and an end within the song.' };

  const shorten = request.playlist ? 'shorten the playlist' : 'choose a shorter part';
  if (endMs - startMs > limits.maxDurationMs) {
    const seconds = limits.maxDurationMs / 1000;
    const message = `Free videos can be up to ${seconds} seconds long. Unlock any length, or ${shorten}.`;
    return { reason: 'tooLong', message };
  }

  if (videoBytes(request) > MAX_VIDEO_BYTES) {
    const message = `A projector's USB drive takes files of up to ${formatBytes(MAX_VIDEO_BYTES)}. Use 720p, or ${shorten}.`;
    return { reason: 'tooLarge', message };
  }

  const missingMegabytes = Math.ceil((bytesNeeded(request) - freeBytes) / 1e6);
  if (missingMegabytes > 0) {
    const message = `This video needs ${missingMegabytes} MB more free space. Free some up, or ${shorten}.`;
    return { reason: 'noSpace', message };
  }
  return null;
}
