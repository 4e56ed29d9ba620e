import { z } from 'zod';

import { porchPumpkinsRecord } from './porch';
import { pumpkinRecord } from './pumpkin';

export const MAX_PUMPKINS = 6;
export const MAX_NAME_LENGTH = 40;

export const SHARE_MODES = ['auto', 'turns', 'together', 'solo'] as const;
export type ShareMode = (typeof SHARE_MODES)[number];

export const ENERGIES = ['calm', 'lively', 'wild'] as const;
export type Energy = (typeof ENERGIES)[number];

export const showRecord = z.object({
  id: z.string(),
  name: z.string(),
  songId: z.string(),
  pumpkinCount: z.int().min(1).max(MAX_PUMPKINS),
  shareMode: z.enum(SHARE_MODES),
  energy: z.enum(ENERGIES).default('lively'),
  /** All six are kept, so lowering the count loses no carving. */
  pumpkins: z.array(pumpkinRecord).length(MAX_PUMPKINS),
  /** A porch takes the place of `pumpkins` everywhere or, with this, only where they are projected. */
  ownFaces: z.boolean().default(false),
  /** In format 1 a show could be aligned apart from the porch. Align offers to bring that back. */
  oldAlignment: porchPumpkinsRecord.optional(),
  /** The part of the song that is performed. Null is all of it. */
  range: z.object({ startMs: z.number(), endMs: z.number() }).nullable().default(null),
  createdAt: z.number(),
  updatedAt: z.number(),
  /** Its `updatedAt` in the backup that it came from, so that an edit doesn't make that look new. */
  updatedAtInBackup: z.number().optional(),
});
export type Show = z.infer<typeof showRecord>;
