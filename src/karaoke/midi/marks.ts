import { type Syllable, textOf } from '../prompter';

/** A slash counts only at either end of a syllable, so "and/or" stays whole. < is an XF page. */
const LINE_BREAK = /^\s*[\\/<]+|[\\/]+\s*$|[\r\n]+/g;

/** XF's space, tab and optional break. */
const SPACE_MARK = /\^|>|%$/g;

/** Padding, and chords such as [Am7]. */
const UNSUNG = /\0|\[[A-H][^\]]{0,10}\]/g;

/** It says that the word goes on in the next syllable. */
const HYPHEN = /-+ *$/;

/** Longer than any word, in an alphabet that has spaces. */
const RUN_TOGETHER = /[\p{Lu}\p{Ll}\p{P}]{20}/u;

/** Files mark words and lines in many ways. After this, a space or a line feed does. */
export function withoutMarks(marked: Syllable[]): Syllable[] {
  const syllables = rewrite(marked, (text) =>
    text.replace(UNSUNG, '').replace(LINE_BREAK, '\n').replace(SPACE_MARK, ' '),
  );
  const shareWith = (pattern: RegExp) =>
    syllables.filter(({ text }) => pattern.test(text)).length / syllables.length;

  const areWholeLines = shareWith(/\S +\S/) > 0.5;
  if (areWholeLines) return rewrite(syllables, (text) => `${text}\n`);

  const lackSpaces =
    shareWith(/^ | $/) < 0.1 && (shareWith(HYPHEN) > 0 || RUN_TOGETHER.test(textOf(syllables)));
  if (lackSpaces) return rewrite(syllables, (text) => `${text} `.replace(HYPHEN, ''));

  // Where most syllables join without one, a hyphen is part of the spelling.
  const bareJoins = syllables.filter(
    ({ text }, index) => /[^\s-]$/.test(text) && /^\S/.test(syllables[index + 1]?.text ?? ''),
  );
  if (shareWith(HYPHEN) <= bareJoins.length / syllables.length) return syllables;
  return rewrite(syllables, (text) => text.replace(HYPHEN, ''));
}

function rewrite(syllables: Syllable[], change: (text: string) => string): Syllable[] {
  return syllables.map(({ startMs, text }) => ({ startMs, text: change(text) }));
}
