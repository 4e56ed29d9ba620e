import { chance } from '../../lib/curves';
import type { Span } from '../../lib/spans';
import type { Cue } from '../casting';
import type { EyeSettings } from '../eyes';
import type { Music } from '../music';
import type { Personality } from '../personalities';

/** A pumpkin on stage. */
export interface Performer extends Personality {
  pumpkin: number;
}

/** What the planning passes work from. */
export interface Script {
  performers: Performer[];
  /** What is sung within the range, in order, and in pieces that each suit one mood. */
  lines: Cue[];
  music: Music;
  /** Nobody dances to speech, and it has no last note. */
  isSpeech: boolean;
  /** The part of the song that is performed. */
  range: Span;
  eyes: EyeSettings;
  /** How often a listener reacts to a line, from 0 to 1. */
  playfulness: number;
  seed: number;
}

export const singersOf = (performers: readonly Performer[], { singers }: Pick<Cue, 'singers'>) =>
  performers.filter(({ pumpkin }) => singers.includes(pumpkin));

export const listenersOf = (performers: readonly Performer[], { singers }: Pick<Cue, 'singers'>) =>
  performers.filter(({ pumpkin }) => !singers.includes(pumpkin));

export const pumpkinsOf = (performers: readonly Performer[]) =>
  performers.map(({ pumpkin }) => pumpkin);

/** Goes round and round a list. */
export function inTurn<Item>(items: readonly Item[], turn: number): Item {
  'worklet';
  const item = items[turn % items.length];
  if (item === undefined) throw new Error('There is nothing to choose from');
  return item;
}

export type Turns = (pumpkin: number) => number;

/** Counts each pumpkin's own turns, so that it repeats no move before it has made them all. */
export function createTurns(seed: number): Turns {
  const turns: number[] = [];
  return (pumpkin) => (turns[pumpkin] = (turns[pumpkin] ?? seed) + 1);
}

/** Left or right, by chance. */
export function sideBy(seed: number, step: number): number {
  'worklet';
  return chance(seed, step) < 0.5 ? -1 : 1;
}
