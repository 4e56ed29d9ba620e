import { LONGEST_LINE_MS } from './lines';
import { fitOf, LEAST_LINE_FIT } from './timing/fit';
import { type PlacedWord, placeWords, type WordToPlace } from './timing/placeWords';
import { BREAK, FRAMES_PER_STEP, PAUSE, type Sound, soundsOfWord } from './timing/sounds';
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
  const { pronunciations, words } = line;
  const trackMs = (1000 * phoneFrameCount(track)) / PHONE_RATE_HZ;
  if (!pronunciations || line.tMs >= trackMs) return null;

  const heard = heardIn.get(track) ?? new Map<string, PlacedWord[] | null>();
  heardIn.set(track, heard);
  const room = roomOf(line, nextMs);
  const key = JSON.stringify([pronunciations, words ?? room]);
  if (!heard.has(key)) {
    const toPlace = pronunciations.map((pronunciation, index) => ({
      ...(withSlack(words?.[index]) ?? room),
      sounds: soundsOfWord(pronunciation),
      vowelSteps: 1,
      endsLine: index === pronunciations.length - 1,
    }));
    heard.set(key, listen(toPlace, track));
  }
  return heard.get(key) ?? null;
}

function withSlack(word?: Span): Span | undefined {
  if (!word) return undefined;
  return { startMs: Math.max(0, word.startMs - WORD_SLACK_MS), endMs: word.endMs + WORD_SLACK_MS };
}

function listen(words: WordToPlace[], track: PhoneTrack): PlacedWord[] | null {
  const endMs = words.at(-1)?.endMs ?? 0;
  if (endMs - (words[0]?.startMs ?? 0) > LONGEST_HEARD_MS) return null;

  function chanceOf(step: number, sound: Sound) {
    // Both kinds of gap sound like silence, which is a row's first byte.
    const byte = track[step * FRAMES_PER_STEP * PHONE_FRAME_BYTES + (sound < PAUSE ? sound : 0)];
    return (sound === BREAK ? BREAK_CHANCES : PHONE_CHANCES)[byte ?? 255] ?? 0;
  }
  // Each word's gap lasts until the next word can start.
  const joined = words.map((word, index) => ({
    ...word,
    endMs: Math.max(word.endMs, words[index + 1]?.startMs ?? 0),
  }));
  const placed = runNow(placeWords(joined, chanceOf));
  return placed && fitOf(placed, track) >= LEAST_LINE_FIT ? placed : null;
}
