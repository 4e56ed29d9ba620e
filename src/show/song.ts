import { z } from 'zod';

export const songRecord = z.object({
  id: z.string(),
  title: z.string(),
  /** The user's own file, copied into app storage. */
  localPath: z.string(),
  /** The singer alone, where they were recorded apart. The mouths then follow this. */
  voicePath: z.string().nullable(),
  durationMs: z.number(),
  analysisState: z.enum(['pending', 'analyzing', 'ready', 'failed']),
  /** True until its show can first be opened. Only then does a canceled analysis delete it. */
  isNewImport: z.boolean(),
});
export type Song = z.infer<typeof songRecord>;
