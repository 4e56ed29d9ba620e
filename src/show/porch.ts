import { z } from 'zod';

import { layoutRecord } from './layout';
import { faceRecord } from './pumpkin';

/** The user's real pumpkins: the carving and place of each. They take parts in order, so the first leads. */
export const porchPumpkinsRecord = z
  .object({ faces: z.array(faceRecord).min(1), layout: layoutRecord })
  .refine(({ faces, layout }) => faces.length === layout.placements.length);
export type PorchPumpkins = z.infer<typeof porchPumpkinsRecord>;

/** Null until the user has aligned the faces. */
export const porchRecord = z.object({ pumpkins: porchPumpkinsRecord.nullable() });

export const EMPTY_PORCH = { pumpkins: null };
