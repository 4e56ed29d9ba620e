import type { PhraseEdit } from './direction';
import type { Phrase } from '../analysis/types';
import { spanAt, startingInside } from '../lib/spans';

/**
 * A shorter piece couldn't hold one syllable. An edit any nearer to a phrase's start is therefore
 * that phrase's own, which keeps it in force when a new analysis moves the start a little.
 */
const SHORTEST_PIECE_MS = 100;

/** A phrase that analysis found, or a piece of one, with what the user has said about it. */
export interface DirectedPhrase extends Phrase, PhraseEdit {
  /** Whether it starts at a split. */
  splitOff: boolean;
}

function isAt(edit: PhraseEdit, tMs: number): boolean {
  return Math.abs(edit.startMs - tMs) < SHORTEST_PIECE_MS;
}

export function directPhrases(
  phrases: readonly Phrase[],
  edits: readonly PhraseEdit[],
): DirectedPhrase[] {
  return phrases.flatMap(({ startMs, endMs, voiceCount }) => {
    const within = startingInside(edits, { startMs: startMs - SHORTEST_PIECE_MS, endMs });
    const own = within.find((edit) => isAt(edit, startMs));
    const splits = within.filter((edit) => !isAt(edit, startMs));
    const pieces = [{ singers: [], muted: false, ...own, startMs }, ...splits];
    return pieces.map((piece, index) => ({
      ...piece,
      endMs: pieces[index + 1]?.startMs ?? endMs,
      voiceCount,
      splitOff: index > 0,
    }));
  });
}

export function editPhrase(
  edits: readonly PhraseEdit[],
  { startMs, singers, muted }: PhraseEdit,
): PhraseEdit[] {
  const others = edits.filter((edit) => !isAt(edit, startMs));
  return [...others, { startMs, singers, muted }].sort((a, b) => a.startMs - b.startMs);
}

/** Both halves keep the phrase's direction. Null if `tMs` isn't well inside a phrase. */
export function splitPhrase(
  phrases: readonly Phrase[],
  edits: readonly PhraseEdit[],
  tMs: number,
): PhraseEdit[] | null {
  const phrase = spanAt(directPhrases(phrases, edits), tMs);
  if (!phrase || Math.min(tMs - phrase.startMs, phrase.endMs - tMs) < SHORTEST_PIECE_MS) {
    return null;
  }
  return editPhrase(edits, { ...phrase, startMs: Math.floor(tMs) });
}

/** Takes back the split at `startMs`. The joined phrase keeps its first half's direction. */
export function joinPhrase(edits: readonly PhraseEdit[], startMs: number): PhraseEdit[] {
  return edits.filter((edit) => edit.startMs !== startMs);
}
