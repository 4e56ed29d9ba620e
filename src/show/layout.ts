import { z } from 'zod';

/** Where a face lands on the 1920 by 1080 stage. */
export const placementRecord = z.object({
  /** The face's center. */
  x: z.number(),
  y: z.number(),
  /** The side of the square that the face fills. */
  size: z.number(),
  /** Width over height: 1 leaves the face as carved. */
  stretch: z.number(),
  rotationDeg: z.number(),
});
export type Placement = z.infer<typeof placementRecord>;

export const layoutRecord = z.object({
  placements: z.array(placementRecord),
  /** From 0 to 1. */
  brightness: z.number(),
  /** From 0 (no light outside the cut-outs) to 1 (the full soft glow). */
  glow: z.number(),
  /** Flips the stage for rear projection. */
  mirrored: z.boolean(),
});
export type Layout = z.infer<typeof layoutRecord>;
