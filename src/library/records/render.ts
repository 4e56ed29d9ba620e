import { z } from 'zod';

export const renderRecord = z.object({
  id: z.string(),
  showId: z.string(),
});
export type RenderJob = z.infer<typeof renderRecord>;
