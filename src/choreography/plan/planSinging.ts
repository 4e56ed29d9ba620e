import { type HeldNote, heldNotesIn, type MouthFrames, type Stress, stressesIn } from './notes';
import { createTurns, inTurn, type Performer, type Script, sideBy, singersOf } from './script';
import { lengthMs } from '../../lib/spans';
import type { Act } from '../acts';
import type { Cue } from '../casting';
import { MOVES } from '../moves';
import { ACCENT_PEAK, BREATH_PEAK } from '../moves/singing';

/** With less silence than this before a line, there is no time to be seen breathing. */
const BREATH_NEEDS_MS = 250;

// A face gets to a feeling before the voice does, and leaves it after.
const MOOD_BEFORE_MS = 300;
const MOOD_AFTER_MS = 400;
const NOTE_BEFORE_MS = 150;
const NOTE_AFTER_MS = 250;

const BIG_NOTE_LOUDNESS = 0.7;
export const LONG_NOTE_MS = 1050;
/** In a song of short notes the longest count as long, up to one in this many lines. */
const LINES_PER_LONG_NOTE = 7;
/** A note is struck with open eyes, and they close as it goes on. */
const EYES_SHUT_AFTER_MS = 200;

export function planBreaths({ lines }: Script): Act[] {
  const { ms } = MOVES.breath;
  return lines.flatMap((line, index): Act[] => {
    const last = lines[index - 1];
    const runningOn = last && line.startMs - last.endMs < BREATH_NEEDS_MS ? last.singers : [];
    const who = line.singers.filter((pumpkin) => !runningOn.includes(pumpkin));
    const startMs = line.startMs - BREATH_PEAK * ms;
    return who.length > 0 ? [{ move: 'breath', who, startMs, endMs: startMs + ms }] : [];
  });
}

/** Each singer takes the next of its own moods for each line. */
export function planMoods({ lines, performers, seed }: Script): Act[] {
  const turnOf = createTurns(seed);
  return lines.flatMap((line, index) => {
    const startMs = line.startMs - MOOD_BEFORE_MS;
    const endMs = line.endMs + MOOD_AFTER_MS;
    const acts = singersOf(performers, line).map(({ pumpkin, moods }): Act => {
      const move = inTurn(moods, turnOf(pumpkin));
      return { move, who: [pumpkin], startMs, endMs, side: sideBy(seed + pumpkin, index) };
    });
    if (acts.length === 1) acts.push({ move: 'lead', who: line.singers, startMs, endMs });
    return acts;
  });
}

function accentOn(stress: Stress, line: Cue, { accents }: Performer, turn: number): Act {
  const move = inTurn(accents, turn);
  const { ms } = MOVES[move];
  const startMs = stress.atMs - ACCENT_PEAK * ms;
  const size = Math.min(1.1, 0.4 + stress.rise);
  return { move, who: line.singers, startMs, endMs: startMs + ms, size, side: sideBy(0, turn) };
}

export function planAccents({ lines, performers }: Script, frames: MouthFrames): Act[] {
  let turn = 0;
  return lines.flatMap((line, index) => {
    const leader = inTurn(singersOf(performers, line), index);
    return stressesIn(frames, line).map((stress) => accentOn(stress, line, leader, turn++));
  });
}

function actsOnNote(note: HeldNote, who: readonly number[], longMs: number): Act[] {
  const acts: Act[] = [];
  const endMs = note.endMs + NOTE_AFTER_MS;
  if (note.loudness >= BIG_NOTE_LOUDNESS) {
    const startMs = note.startMs - NOTE_BEFORE_MS;
    acts.push({ move: 'bigNote', who, startMs, endMs, size: note.loudness });
  }
  if (lengthMs(note) >= longMs) {
    const startMs = note.startMs + EYES_SHUT_AFTER_MS;
    acts.push({ move: 'longNote', who, startMs, endMs, side: sideBy(0, Math.round(startMs)) });
    acts.push({ move: 'vibrato', who, startMs, endMs });
  }
  return acts;
}

/** The head lifts into a loud note. On a long one the eyes shut and the jaw trembles. */
export function planHeldNotes({ lines }: Script, frames: MouthFrames): Act[] {
  const sung = lines.flatMap((line) => heldNotesIn(frames, line).map((note) => ({ note, line })));
  const longestFirst = sung.map(({ note }) => lengthMs(note)).sort((a, b) => b - a);
  const longMs = Math.min(
    LONG_NOTE_MS,
    ...longestFirst.slice(0, lines.length / LINES_PER_LONG_NOTE),
  );
  return sung.flatMap(({ note, line }) => actsOnNote(note, line.singers, longMs));
}
