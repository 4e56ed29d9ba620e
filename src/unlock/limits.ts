/** How long a free show or sing-along plays before it stops. */
export const FREE_PLAYBACK_MS = 60_000;

/** The longest free video. */
const FREE_VIDEO_MS = 45_000;

export interface VideoLimits {
  maxDurationMs: number;
  maxResolution: 720 | 1080;
  watermark: boolean;
}

export function videoLimits(fullUnlocked: boolean): VideoLimits {
  return fullUnlocked
    ? { maxDurationMs: Infinity, maxResolution: 1080, watermark: false }
    : { maxDurationMs: FREE_VIDEO_MS, maxResolution: 720, watermark: true };
}
