/**
 * The channels that acting moves, each 0 in a face that is doing nothing. Moves add up, channel by
 * channel. But for degrees, 1 is about the most that looks right, and rightward is the viewer's.
 */
export const NEUTRAL = {
  /** The head turns rightward. */
  turn: 0,
  /** The head tips back. */
  chin: 0,
  /** The head leans clockwise. */
  tiltDeg: 0,
  /** The whole head moves rightward. */
  slide: 0,
  /** The whole head moves up. */
  bob: 0,
  /** Taller and thinner. Below 0 it is squashed. */
  stretch: 0,

  /** The pupils point rightward. */
  lookX: 0,
  /** The pupils point down. */
  lookY: 0,
  /** The pupils point at the nose. */
  cross: 0,
  /** The pupils grow. */
  pupils: 0,
  /** The lids shut. Below 0 the eyes are wide. */
  lids: 0,
  /** The eyes don't blink. */
  stare: 0,
  /** The right eye shuts. Below 0 it is the left. */
  wink: 0,
  /** The cheeks push up into the eyes. */
  squint: 0,
  /** Both brows rise. */
  brows: 0,
  /** The right brow rises and the left drops. */
  oneBrow: 0,
  /** The brows' inner ends rise. Below 0 it is a scowl. */
  worry: 0,

  /** The mouth's corners rise. Below 0 it frowns. */
  smile: 0,
  /** The right corner rises. */
  smirk: 0,
  /** The mouth draws in, small and tight. */
  purse: 0,
  /** The mouth opens wide, as in a laugh. */
  gape: 0,
  /** The mouth opens round, as in a yawn. */
  round: 0,
  /** The mouth opens to show the tongue. */
  tongue: 0,
  /** An open jaw drops a little further. */
  tremble: 0,

  /** The candle burns higher. */
  flare: 0,
  /** The candle sinks, and at 1 is out. */
  dim: 0,
  /** The dance stops. */
  still: 0,
  /** Every other channel gives way to `ASLEEP`. */
  asleep: 0,
};

export type Expression = typeof NEUTRAL;
export type Channel = keyof Expression;

export const CHANNELS = Object.keys(NEUTRAL) as Channel[];

/** These change sign when a move is made to the other side. */
export const SIDED_CHANNELS: readonly Channel[] = [
  'turn',
  'tiltDeg',
  'slide',
  'lookX',
  'wink',
  'oneBrow',
  'smirk',
];

/** Every song starts like this, and every rest ends like this, so that they join without a jump. */
export const ASLEEP: Expression = {
  ...NEUTRAL,
  chin: -0.5,
  stretch: -0.3,
  lids: 1,
  purse: 0.5,
  dim: 0.6,
};
