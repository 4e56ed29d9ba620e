import { z } from 'zod';

export const MIN_SCALE = 0.5;
export const MAX_SCALE = 2;

/** Each list of styles runs from friendly to frightening. */
export const faceRecord = z.object({
  eyeStyle: z.enum(['classic', 'jolly', 'round', 'lashes', 'sleepy', 'haunted', 'cat', 'wicked']),
  mouthStyle: z.enum([
    'classic',
    'sweet',
    'goofy',
    'wobbly',
    'stitched',
    'fangs',
    'jagged',
    'beast',
  ]),
  noseStyle: z.enum(['classic', 'button', 'heart', 'slits', 'skull', 'none']),
  glowColor: z.string().regex(/^#[0-9a-f]{6}$/i),
});
export type Face = z.infer<typeof faceRecord>;

const PARTS = faceRecord.keyof().options;

export function isSameFace(a: Face, b: Face): boolean {
  return PARTS.every((part) => a[part] === b[part]);
}

/** A face, and how far it is moved and scaled from its own spot in the line-up. */
export const pumpkinRecord = z.object({
  face: faceRecord,
  /** As shares of the stage's width and height, rightward and downward. */
  offsetX: z.number(),
  offsetY: z.number(),
  scale: z.number(),
});
export type Pumpkin = z.infer<typeof pumpkinRecord>;

export type Placing = Omit<Pumpkin, 'face'>;
export const IN_ITS_SPOT: Placing = { offsetX: 0, offsetY: 0, scale: 1 };
