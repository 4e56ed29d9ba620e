import type { PhraseEdit } from './direction';
import type { Phrase } from '../analysis/types';
import { lengthMs, overlapping, type Span, spanAt } from '../lib/spans';

/** A shorter piece couldn't hold one syllable. */
const SHORTEST_SPLIT_MS = 100;

/** A new analysis moves a phrase's edges. What that leaves over of an edit is shorter than this. */
const LEFTOVER_MS = 500;

/** A phrase that analysis found, or a piece of one, with what the user has said about it. */
export interface DirectedPhrase extends Phrase, PhraseEdit {
  /** Whether it starts at a split. */
  splitOff: boolean;
}

function editOver(edits: readonly PhraseEdit[], { startMs, endMs }: Span): PhraseEdit | undefined {
  return spanAt(edits, (startMs + endMs) / 2);
}

function cutAt(span: Span, cutsMs: number[]): Span[] {
  return [span.startMs, ...cutsMs].map((startMs, index) => ({
    startMs,
    endMs: cutsMs[index] ?? span.endMs,
  }));
}

/** Cuts a phrase at its edits' edges. A leftover stays with the piece beside it. */
function piecesOf(phrase: Span, edits: readonly PhraseEdit[]): Span[] {
  function isLeftover(piece: Span) {
    const edit = editOver(edits, piece);
    const isMostOfAnEdit = edit !== undefined && lengthMs(piece) > lengthMs(edit) / 2;
    return lengthMs(piece) < LEFTOVER_MS && !isMostOfAnEdit;
  }

  const edgesMs = overlapping(edits, phrase)
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .filter((tMs) => phrase.startMs < tMs && tMs < phrase.endMs);
  if (edgesMs.length === 0) return cutAt(phrase, []);
  const meant = cutAt(phrase, [...new Set(edgesMs)]).filter((piece) => !isLeftover(piece));
  const cutsMs = meant.slice(1).map(({ startMs }) => startMs);
  return cutAt(phrase, cutsMs);
}

export function directPhrases(
  phrases: readonly Phrase[],
  edits: readonly PhraseEdit[],
): DirectedPhrase[] {
  return phrases.flatMap((phrase) =>
    piecesOf(phrase, edits).map((piece, index) => ({
      singers: [],
      muted: false,
      ...editOver(edits, piece),
      ...piece,
      voiceCount: phrase.voiceCount,
      splitOff: index > 0,
    })),
  );
}

/** Directs a span of the song. Earlier edits keep only what lies well outside it. */
export function editPhrase(
  edits: readonly PhraseEdit[],
  { startMs, endMs, singers, muted }: PhraseEdit,
): PhraseEdit[] {
  const others = edits.flatMap((edit) => {
    if (edit.endMs <= startMs || edit.startMs >= endMs) return [edit];
    const outside = [
      { ...edit, endMs: startMs },
      { ...edit, startMs: endMs },
    ];
    return outside.filter((part) => lengthMs(part) >= LEFTOVER_MS);
  });
  return [...others, { startMs, endMs, singers, muted }].sort((a, b) => a.startMs - b.startMs);
}

/** Both halves keep the phrase's direction. Null if `tMs` isn't well inside a phrase. */
export function splitPhrase(
  phrases: readonly Phrase[],
  edits: readonly PhraseEdit[],
  tMs: number,
): PhraseEdit[] | null {
  const phrase = spanAt(directPhrases(phrases, edits), tMs);
  if (!phrase || Math.min(tMs - phrase.startMs, phrase.endMs - tMs) < SHORTEST_SPLIT_MS) {
    return null;
  }
  const withFirstHalf = editPhrase(edits, { ...phrase, endMs: Math.floor(tMs) });
  return editPhrase(withFirstHalf, { ...phrase, startMs: Math.floor(tMs) });
}

/** Takes back the split between two pieces. The joined phrase keeps the first one's direction. */
export function joinPhrases(edits: readonly PhraseEdit[], first: PhraseEdit, second: Span) {
  return editPhrase(edits, { ...first, endMs: second.endMs });
}
