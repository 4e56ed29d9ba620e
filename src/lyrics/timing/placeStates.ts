import { BREAK, PAUSE, type Sound } from './sounds';
import type { Work } from './work';

/** A sound that lasts one step or more, somewhere from step `from` up to `to`. A gap may last none. */
export interface State {
  sound: Sound;
  from: number;
  to: number;
  mayBeFaint?: boolean;
}

/** What the song says about each step. */
export interface Evidence {
  chanceOf: (step: number, state: State) => number;
  /** How many times likelier than usual it is that a line starts here. */
  lineStartOdds: (step: number) => number;
}

/** The odds of pausing after a word, and of going on to the next line without a break. */
const PAUSE_ODDS = 0.14;
const NO_BREAK_ODDS = 0.37;

/** Keeps an unlikely state from rounding to zero, since it may turn out to be the only way on. */
const LEAST_CHANCE = 1e-200;

/** For each state, the odds of coming from the one before, and from the one before that. */
interface Odds {
  fromLast: number[];
  overGap: number[];
  startsLine: boolean[];
}

/** One step's view of the states that it can be in, which begin at `low`. */
interface Slice {
  low: number;
  fits: number[];
  /** How likely each state is, given the steps up to this one. */
  forward: Float64Array;
}

/**
 * The step at which each state starts, and then the step at which the last ends; null if they
 * don't fit. Each is the median over all the ways to place them (the forward-backward algorithm),
 * which spreads words that sound alike where the single best way would bunch them up.
 */
export function* placeStates(states: readonly State[], evidence: Evidence): Work<number[] | null> {
  const from = states[0]?.from ?? 0;
  const to = states.at(-1)?.to ?? 0;
  const odds: Odds = {
    fromLast: [...states.map(({ sound }) => (sound === PAUSE ? PAUSE_ODDS : 1)), 1],
    overGap: [0, ...states.map(({ sound }) => skipOdds(sound))],
    startsLine: [false, ...states.map(({ sound }) => sound === BREAK)],
  };

  const slices: Slice[] = [];
  let slice: Slice = { low: -1, fits: [0], forward: Float64Array.of(1) };
  for (let step = from; step < to; step++) {
    slice = stepForward(slice, states, odds, step, evidence);
    slices.push(slice);
    yield (step - from) / (to - from) / 2;
  }

  const starts = Array<number>(states.length + 1).fill(from);
  let placed = starts.length;
  let later: Backward = { low: states.length, chances: Float64Array.of(1) };
  for (const [index, current] of slices.reverse().entries()) {
    const next = stepBackward(later, current, odds, evidence.lineStartOdds(to - index));
    if (!next) return null;
    while (placed > next.median + 1) starts[--placed] = to - index;
    later = next;
    yield 0.5 + index / slices.length / 2;
  }
  return slices.length > 0 ? starts : null;
}

function skipOdds(sound: Sound): number {
  if (sound === PAUSE) return 1;
  return sound === BREAK ? NO_BREAK_ODDS : 0;
}

function stepForward(
  last: Slice,
  states: readonly State[],
  { fromLast, overGap, startsLine }: Odds,
  step: number,
  { chanceOf, lineStartOdds }: Evidence,
): Slice {
  let low = Math.max(0, last.low);
  while ((states[low]?.to ?? Infinity) <= step) low++;
  let high = Math.max(low, last.low + last.forward.length);
  while ((states[high]?.from ?? Infinity) <= step) high++;

  const fits = states.slice(low, high).map((state) => chanceOf(step, state));
  const forward = new Float64Array(high - low);
  const before = last.forward;
  const startOdds = lineStartOdds(step);
  let total = 0;
  for (let state = low; state < high; state++) {
    const at = state - last.low;
    const entered =
      (before[at - 1] ?? 0) * (fromLast[state] ?? 0) +
      (before[at - 2] ?? 0) * (overGap[state] ?? 0);
    const reached = (before[at] ?? 0) + (startsLine[state] ? entered * startOdds : entered);
    const chance = reached * (fits[state - low] ?? 0);
    forward[state - low] = chance;
    total += chance;
  }
  for (let index = 0; index < forward.length; index++) {
    if (forward[index]) forward[index] = (forward[index] ?? 0) / total + LEAST_CHANCE;
  }
  return { low, fits, forward };
}

/** How likely a step and those after it are, given each state from `low` on. */
interface Backward {
  low: number;
  chances: Float64Array;
}

function stepBackward(
  later: Backward,
  { low, fits, forward }: Slice,
  { fromLast, overGap, startsLine }: Odds,
  startOdds: number,
): (Backward & { median: number }) | null {
  const after = later.chances;
  const chances = new Float64Array(fits.length);
  let total = 0;
  for (let index = 0; index < chances.length; index++) {
    const state = low + index;
    const at = state - later.low;
    const onward =
      (after[at] ?? 0) +
      (after[at + 1] ?? 0) * (fromLast[state + 1] ?? 0) * (startsLine[state + 1] ? startOdds : 1) +
      (after[at + 2] ?? 0) * (overGap[state + 2] ?? 0) * (startsLine[state + 2] ? startOdds : 1);
    chances[index] = onward;
    total += onward * (forward[index] ?? 0);
  }
  if (!(total > 0 && total < Infinity)) return null;

  let median = low;
  let share = 0;
  for (let index = 0; index < chances.length; index++) {
    const onward = (chances[index] ?? 0) / total;
    if (share < 0.5) median = low + index;
    share += onward * (forward[index] ?? 0);
    chances[index] = onward * (fits[index] ?? 0);
  }
  return { low, chances, median };
}
