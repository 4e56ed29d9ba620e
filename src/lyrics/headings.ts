// prettier-ignore
const PART_NAMES = [
  '(?:pre|post)[- ]?chorus', 'chorus', 'verse', 'bridge', 'intro', 'outro', 'hook', 'refrain',
  'interlude', 'instrumental(?: break)?', '(?:guitar|sax|piano|drum) solo', 'coda',
  'couplet', 'pont', 'strophe', 'estribillo', 'coro', 'verso', 'estrofa', 'puente',
].join('|');

/** "Chorus", "2nd verse", "Verse two", "Repeat chorus". */
const PART = String.raw`(?:(?:repeat|final|last|first|second|third|\d\w{0,2}\.?) )?(${PART_NAMES})(?: ?#?(?:\d+|[ivx]+|one|two|three|four))?`;
const PART_ALONE = new RegExp(String.raw`^[^\p{L}\d]*${PART}(?::.*[)\]}]|[^\p{L}\d]*)$`, 'iu');
const PART_BEFORE_WORDS = new RegExp(String.raw`^(?:${PART} ?:|\[[^\]]*\])(?=.)`, 'i');
const BRACKETED = /^\[[^\]]*\]?:?$/;

/** "(x2)", "[2x]", "x 3", "(repeat)", "(repeat 3 times)", at the end of a row. */
const REPEAT_MARK =
  /(?:^| |[([])(?:repeat )?(?:[x×] ?(\d\d?)|(\d\d?) ?[x×])[)\]]?:?$|[([](?:repeat|twice|(?:repeat )?(\d) times)[)\]]$/i;

/** A row without its repeat mark, and how often the mark says to sing it. */
export function splitRepeatMark(row: string): { text: string; times: number } {
  const mark = REPEAT_MARK.exec(row);
  if (!mark) return { text: row, times: 1 };
  const count = mark.slice(1).find(Boolean) ?? 2;
  return { text: row.slice(0, mark.index).trim(), times: Math.max(1, Number(count)) };
}

/** "chorus" for any heading of a chorus. */
export function partNameOf(row: string): string | undefined {
  return PART_ALONE.exec(row)?.[1]?.toLowerCase();
}

/** Whether a row is about the song, and not sung. */
export function isHeading(row: string): boolean {
  const { text } = splitRepeatMark(row);
  return BRACKETED.test(text) || partNameOf(text) !== undefined;
}

/** "Verse 1: Light the candle" is two rows in one. */
export function splitOffHeading(row: string): string[] {
  const heading = PART_BEFORE_WORDS.exec(row)?.[0];
  return heading && !isHeading(row) ? [heading, row.slice(heading.length).trim()] : [row];
}
