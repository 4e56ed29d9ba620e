import { type Move, moveFrom } from '../move';
import { DANCES } from './dances';
import { LISTENING, MANNERS, REACTIONS } from './listening';
import { FUNNY_FACES, RESTING } from './resting';
import { ACCENTS, MOODS, SINGING } from './singing';
import { ENDINGS, START_AND_END, WAKINGS } from './startAndEnd';

const SHEETS = {
  ...DANCES,
  ...MOODS,
  ...ACCENTS,
  ...SINGING,
  ...MANNERS,
  ...REACTIONS,
  ...LISTENING,
  ...WAKINGS,
  ...ENDINGS,
  ...START_AND_END,
  ...FUNNY_FACES,
  ...RESTING,
};

export type MoveName = keyof typeof SHEETS;

export const MOVE_NAMES = Object.keys(SHEETS) as MoveName[];

export const MOVES = Object.fromEntries(
  MOVE_NAMES.map((name) => [name, moveFrom(SHEETS[name])]),
) as Record<MoveName, Move>;
