import { z } from 'zod';

export const songRecord = z.object({
  id: z.string(),
  title: z.string(),
  artist: z.string().optional(),
  /** The user's own file in app storage, or the sound of their video. */
  localPath: z.string(),
  /** The singer alone, where they were recorded apart. The mouths then follow this. */
  voicePath: z.string().nullable(),
  durationMs: z.number(),
  /** Its file broke off before the song's end. */
  isCutShort: z.boolean().optional(),
  analysisState: z.enum(['pending', 'ready', 'failed']),
  /** As its track has it, so that a launch finds the songs to renew without reading one. */
  modelVersion: z.number().default(1),
  /** Also as its track has it, so that a night is levelled without reading one. */
  loudnessLufs: z.number().nullish(),
});
export type Song = z.infer<typeof songRecord>;
