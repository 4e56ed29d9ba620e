import { type Evidence, placeStates, type State } from './placeStates';
import { BREAK, isVowel, PAUSE, type Sound, STEP_MS } from './sounds';
import type { Work } from './work';
import type { Span } from '../../lib/spans';

/** A word that is sung somewhere within this span. Spans may overlap, but never go backward. */
export interface WordToPlace extends Span {
  sounds: Sound[];
  /** The fewest steps that each of its vowels lasts. */
  vowelSteps: number;
  endsLine: boolean;
  /** Whether its vowels may be too far back in the mix for the model to hear. */
  mayBeFaint?: boolean;
}

export interface PlacedSound extends Span {
  sound: Sound;
}

export interface PlacedWord extends Span {
  sounds: PlacedSound[];
}

/** When each word and each of its sounds is sung, or null if there isn't time for them. */
export function* placeWords(
  words: readonly WordToPlace[],
  evidence: Evidence,
): Work<PlacedWord[] | null> {
  const states: State[] = [];
  const layouts = [];
  for (const { sounds, vowelSteps, endsLine, mayBeFaint, startMs, endMs } of words) {
    const range = { from: Math.round(startMs / STEP_MS), to: Math.round(endMs / STEP_MS) };
    const add = (sound: Sound) => {
      const first = states.length;
      const state = { sound, ...range };
      if (isVowel(sound)) states.push(...Array<State>(vowelSteps).fill({ ...state, mayBeFaint }));
      else states.push(state);
      return { sound, first, next: states.length };
    };
    if (states.length === 0) add(BREAK);
    layouts.push({ first: states.length, sounds: sounds.map(add), next: states.length });
    add(endsLine ? BREAK : PAUSE);
    yield 0;
  }

  const starts = yield* placeStates(states, evidence);
  if (!starts) return null;
  const msOf = (state: number) => (starts[state] ?? 0) * STEP_MS;
  return layouts.map((word) => ({
    startMs: msOf(word.first),
    endMs: msOf(word.next),
    sounds: word.sounds.map(({ sound, first, next }) => ({
      sound,
      startMs: msOf(first),
      endMs: msOf(next),
    })),
  }));
}
