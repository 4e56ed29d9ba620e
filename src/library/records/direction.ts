import { z } from 'zod';

/** Who sings what in one show, where the user has said so. Its id is the show's. */
export const directionRecord = z.object({
  id: z.string(),
});
export type Direction = z.infer<typeof directionRecord>;
