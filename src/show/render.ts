import { z } from 'zod';

export const LOOKS = ['porch', 'projector'] as const;
export type Look = (typeof LOOKS)[number];

export const ASPECTS = ['landscape', 'portrait', 'square'] as const;
export type Aspect = (typeof ASPECTS)[number];

/** The picture's shorter side, in pixels. */
export const RESOLUTIONS = [720, 1080] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

const FAILURES = ['interrupted', 'noSpace', 'songMissing', 'other'] as const;
export type RenderFailure = (typeof FAILURES)[number];

/** A video, made or being made. A canceled one keeps no record. */
export const renderRecord = z.object({
  id: z.string(),
  showId: z.string(),
  look: z.enum(LOOKS),
  aspect: z.enum(ASPECTS),
  resolution: z.literal(RESOLUTIONS),
  startMs: z.number(),
  endMs: z.number(),
  watermark: z.boolean(),
  state: z.enum(['queued', 'rendering', 'done', 'failed']),
  failure: z.enum(FAILURES).nullable(),
  createdAt: z.number(),
});
export type RenderJob = z.infer<typeof renderRecord>;
