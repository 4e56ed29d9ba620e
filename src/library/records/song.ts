import { z } from 'zod';

export const songRecord = z.object({
  id: z.string(),
  title: z.string(),
  /** The user's own file, copied into app storage. */
  localPath: z.string(),
  durationMs: z.number(),
  analysisState: z.enum(['pending', 'analyzing', 'ready', 'failed']),
});
export type Song = z.infer<typeof songRecord>;
