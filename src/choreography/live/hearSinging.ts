import { PHRASE_GAP_MS } from '../../analysis/phrases';
import type { Viseme } from '../../analysis/types';
import { mix } from '../../lib/curves';
import type { Span } from '../../lib/spans';
import { HELD_NOTE_MS, NOTE_FADED, STRESS_RISE, STRESSES_APART_MS } from '../plan/notes';

/** A line or note that is still going on ends at Infinity. */
export interface HeardLine extends Span {
  /** How many lines came before it, and which turn it is sung in. */
  count: number;
  turn: number;
  afterSilenceMs: number;
}

/** What has lately been sung at the microphone, found as it happens. */
export interface Singing {
  lines: HeardLine[];
  /** Each starts when it has been held for long enough to tell. */
  heldNotes: Span[];
  stress: { atMs: number; count: number };
  /** The sound being sung now. */
  note: { viseme: Viseme; startMs: number; loudest: number };
  /** The openness of a moment ago. */
  recent: number;
  voicedAtMs: number;
  heardAtMs: number;
}

interface Heard {
  viseme: Viseme;
  openness: number;
  turn: number;
}

export const NO_SINGING: Singing = {
  lines: [],
  heldNotes: [],
  stress: { atMs: -Infinity, count: 0 },
  note: { viseme: 'rest', startMs: 0, loudest: 0 },
  recent: 0,
  voicedAtMs: -Infinity,
  heardAtMs: 0,
};

/** Any more lines or notes ago than this have faded from every face. */
const REMEMBERED = 3;
const RECENT_MS = 100;

function ended<Item extends Span>(items: Item[], nowMs: number): Item[] {
  if (items.at(-1)?.endMs !== Infinity) return items;
  return items.slice(-REMEMBERED).map((item) => ({ ...item, endMs: Math.min(item.endMs, nowMs) }));
}

function linesAfter({ lines, voicedAtMs }: Singing, { openness, turn }: Heard, nowMs: number) {
  const last = lines.at(-1);
  const afterSilenceMs = nowMs - voicedAtMs;
  if (openness === 0) return afterSilenceMs < PHRASE_GAP_MS ? lines : ended(lines, nowMs);
  if (last?.endMs === Infinity && last.turn === turn) return lines;
  const count = last ? last.count + 1 : 0;
  return [...ended(lines, nowMs), { startMs: nowMs, endMs: Infinity, count, turn, afterSilenceMs }];
}

function noteAfter({ note }: Singing, { viseme, openness }: Heard, nowMs: number) {
  return viseme === note.viseme && openness > NOTE_FADED * note.loudest
    ? { ...note, loudest: Math.max(note.loudest, openness) }
    : { viseme, startMs: nowMs, loudest: openness };
}

function heldNotesAfter({ heldNotes }: Singing, heldMs: number, nowMs: number) {
  if (heldMs < HELD_NOTE_MS) return ended(heldNotes, nowMs);
  if (heldNotes.at(-1)?.endMs === Infinity) return heldNotes;
  return [...heldNotes, { startMs: nowMs, endMs: Infinity }];
}

export function hearSinging(singing: Singing, heard: Heard, nowMs: number): Singing {
  const { stress, recent } = singing;
  const note = noteAfter(singing, heard, nowMs);
  const isStressed =
    heard.openness - recent >= STRESS_RISE && nowMs - stress.atMs >= STRESSES_APART_MS;
  return {
    lines: linesAfter(singing, heard, nowMs),
    heldNotes: heldNotesAfter(singing, nowMs - note.startMs, nowMs),
    stress: isStressed ? { atMs: nowMs, count: stress.count + 1 } : stress,
    note,
    recent: mix(heard.openness, recent, Math.exp((singing.heardAtMs - nowMs) / RECENT_MS)),
    voicedAtMs: heard.openness > 0 ? nowMs : singing.voicedAtMs,
    heardAtMs: nowMs,
  };
}
