import { z } from 'zod';

export const faceRecord = z.object({
  eyeStyle: z.string(),
  mouthStyle: z.string(),
  noseStyle: z.string(),
  glowColor: z.string(),
});
export type Face = z.infer<typeof faceRecord>;

/** A face, and how far it is moved and scaled from its own spot in the line-up. */
export const pumpkinRecord = z.object({
  face: faceRecord,
  offsetX: z.number(),
  offsetY: z.number(),
  scale: z.number(),
});
export type Pumpkin = z.infer<typeof pumpkinRecord>;
