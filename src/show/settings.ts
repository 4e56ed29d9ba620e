import { z } from 'zod';

export const MAX_OFFSET_MS = 300;

export const settingsRecord = z.object({
  blink: z.boolean(),
  glance: z.boolean(),
  followSinger: z.boolean(),
  /** How long the faces wait for the sound. Negative puts them ahead of it. */
  offsetMs: z.number(),
  rightsReminderSeen: z.boolean(),
});
export type Settings = z.infer<typeof settingsRecord>;

export const DEFAULT_SETTINGS: Settings = {
  blink: true,
  glance: true,
  followSinger: true,
  offsetMs: 0,
  rightsReminderSeen: false,
};
