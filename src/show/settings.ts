import { z } from 'zod';

/** A wireless projector shows the faces a little late, and AirPlay's sound lags about 2 s. */
export const MIN_OFFSET_MS = -500;
export const MAX_OFFSET_MS = 2500;

/** A phone's usual delay out to wired headphones and back in. The audio library reports none. */
const USUAL_RECORDING_DELAY_MS = 40;
export const MAX_RECORDING_DELAY_MS = 500;

export const settingsRecord = z.object({
  blink: z.boolean(),
  glance: z.boolean(),
  followSinger: z.boolean(),
  /** How long the faces wait for each speaker's sound. Negative puts them ahead of it. */
  speakerOffsets: z.array(z.object({ name: z.string(), offsetMs: z.number() })).default([]),
  /** The same, for a speaker that has none of its own. */
  offsetMs: z.number(),
  /** How late a voice is recorded against the backing that it sings to. */
  recordingDelayMs: z.number().default(USUAL_RECORDING_DELAY_MS),
  rightsReminderSeen: z.boolean(),
});
export type Settings = z.infer<typeof settingsRecord>;

export const DEFAULT_SETTINGS: Settings = {
  blink: true,
  glance: true,
  followSinger: true,
  speakerOffsets: [],
  offsetMs: 0,
  recordingDelayMs: USUAL_RECORDING_DELAY_MS,
  rightsReminderSeen: false,
};

export function offsetFor(settings: Settings, speakerName: string | undefined): number {
  return (settings.speakerOffsets.find(({ name }) => name === speakerName) ?? settings).offsetMs;
}
