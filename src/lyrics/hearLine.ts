import { LONGEST_LINE_MS } from './lines';
import { fitOf, LEAST_LINE_FIT } from './timing/fit';
import type { State } from './timing/placeStates';
import { type PlacedWord, placeWords, type WordToPlace } from './timing/placeWords';
import { BREAK, FRAMES_PER_STEP, PAUSE, soundsOfWord } from './timing/sounds';
import { runNow } from './timing/work';
import {
  PHONE_FRAME_BYTES,
  PHONE_RATE_HZ,
  phoneFrameCount,
  type PhoneTrack,
  STEPS_PER_NAT,
} from '../analysis/phones';
import type { Span } from '../lib/spans';
import type { LyricLine } from '../show/direction';

/** A file's word times are set by hand, and are often this far off. */
const WORD_SLACK_MS = 80;

/** A line is heard without a rest, so one whose word times stretch further than this is let be. */
const LONGEST_HEARD_MS = 30_000;

/** A byte of the track as a chance, softened, and never less than `least`. */
const chancesAbove = (least: number) =>
  Array.from({ length: 256 }, (_, byte) => Math.sqrt(Math.exp(-byte / STEPS_PER_NAT) + least));
const PHONE_CHANCES = chancesAbove(0.002);
const BREAK_CHANCES = chancesAbove(0.01);

/** Every edit to a show makes its score again, and changes one line at most. */
const heardIn = new WeakMap<PhoneTrack, Map<string, PlacedWord[] | null>>();

/** The time in which a line's words must be sung. */
export function roomOf(line: LyricLine, nextMs: number): Span {
  return { startMs: line.tMs, endMs: Math.min(nextMs, line.endMs ?? line.tMs + LONGEST_LINE_MS) };
}

/** When each sound of a timed line is sung. Null if the song doesn't sound like it there. */
export function hearLine(line: LyricLine, nextMs: number, track: PhoneTrack): PlacedWord[] | null {
  if (!canHear(line, track)) return null;

  const heard = heardIn.get(track) ?? new Map<string, PlacedWord[] | null>();
  heardIn.set(track, heard);
  const key = keyOf(line, nextMs);
  if (!heard.has(key)) heard.set(key, placeInTrack(wordsToPlace(line, nextMs), track));
  return heard.get(key) ?? null;
}

/** Whether `hearLine` can answer at once. */
export function isHeard(line: LyricLine, nextMs: number, track: PhoneTrack): boolean {
  return !canHear(line, track) || (heardIn.get(track)?.has(keyOf(line, nextMs)) ?? false);
}

function canHear({ pronunciations, tMs }: LyricLine, track: PhoneTrack): boolean {
  return pronunciations !== undefined && tMs < (1000 * phoneFrameCount(track)) / PHONE_RATE_HZ;
}

function keyOf(line: LyricLine, nextMs: number): string {
  return JSON.stringify([line.pronunciations, line.words ?? roomOf(line, nextMs)]);
}

function wordsToPlace(line: LyricLine, nextMs: number): WordToPlace[] {
  const { pronunciations = [], words } = line;
  return pronunciations.map((pronunciation, index) => ({
    ...(withSlack(words?.[index]) ?? roomOf(line, nextMs)),
    sounds: soundsOfWord(pronunciation),
    vowelSteps: 1,
    endsLine: index === pronunciations.length - 1,
  }));
}

function withSlack(word?: Span): Span | undefined {
  if (!word) return undefined;
  return { startMs: Math.max(0, word.startMs - WORD_SLACK_MS), endMs: word.endMs + WORD_SLACK_MS };
}

function placeInTrack(words: WordToPlace[], track: PhoneTrack): PlacedWord[] | null {
  const endMs = words.at(-1)?.endMs ?? 0;
  if (endMs - (words[0]?.startMs ?? 0) > LONGEST_HEARD_MS) return null;

  function chanceOf(step: number, { sound }: State) {
    // Both kinds of gap sound like silence, which is a row's first byte.
    const byte = track[step * FRAMES_PER_STEP * PHONE_FRAME_BYTES + (sound < PAUSE ? sound : 0)];
    return (sound === BREAK ? BREAK_CHANCES : PHONE_CHANCES)[byte ?? 255] ?? 0;
  }
  // Each word's gap lasts until the next word can start.
  const joined = words.map((word, index) => ({
    ...word,
    endMs: Math.max(word.endMs, words[index + 1]?.startMs ?? 0),
  }));
  const placed = runNow(placeWords(joined, { chanceOf, lineStartOdds: () => 1 }));
  return placed && fitOf(placed, track) >= LEAST_LINE_FIT ? placed : null;
}
