import { EVERYONE, isEveryone, tidySingers } from '../show/singers';

// A time is up to three whole numbers and a fraction. A lone whole number, as in "[2]", isn't one.
const TIME = String.raw`\d{1,9}(?:(?::\d{1,3}){1,2}(?:[.,]\d{1,9})?|\.\d{1,3})`;

/** NetEase Cloud Music numbers some of its stamps, as in `[00:00.00-1]`. */
export const LEADING_STAMP = new RegExp(String.raw`^\[ *(${TIME})(?:-\d)? *\]\s*`);

/**
 * Times single words, or the end of a line: `<01:02.30>` or `[01:02.30]` among the words. Kugou's
 * `<300,200>` is a word's offset in its line and its length, in milliseconds.
 */
export const WORD_TAGS = new RegExp(
  String.raw`<${TIME}>|\[${TIME}\]|<\d{1,9}(?:,\d{1,9}){1,2}>`,
  'g',
);

export function readTime(time: string): number {
  const [clock = '', decimals] = time.split(/[.,]/);
  const fields = clock.split(':');
  // Without a point, a third field is the fraction: [mm:ss:xx] is common, and hour-long songs aren't.
  const fraction = decimals ?? (fields.length === 3 ? fields.pop() : '0');
  const seconds = fields.reduce((total, field) => total * 60 + Number(field), 0);
  return seconds * 1000 + Math.round(Number(`0.${fraction}`) * 1000);
}

/** `mm:ss.xx`, which every player reads, with a third decimal only where it is needed. */
export function writeTime(tMs: number): string {
  const digits = (value: number, count: number) => String(Math.floor(value)).padStart(count, '0');
  const fraction = digits(tMs % 1000, 3).replace(/0$/, '');
  return `${digits(tMs / 60_000, 2)}:${digits((tMs % 60_000) / 1000, 2)}.${fraction}`;
}

const NUMBER = String.raw`[1-9]\d{0,3}`;
const NUMBERED_MARK = new RegExp(`^v(${NUMBER}(?: *, *v?${NUMBER})*) *[:：]`, 'i');
const ALL_MARK = /^all *[:：]/i;
/** Files made from Apple Music's lyrics call the whole group voice 1000. */
const GROUP_VOICE = 1000;

// prettier-ignore
const DUET_PARTS: Record<string, number[]> = {
  M: [1], F: [2], D: EVERYONE,
  男: [1], 女: [2], 合: EVERYONE,
  Both: EVERYONE, both: EVERYONE, BOTH: EVERYONE,
};
const DUET_MARK = new RegExp(`^(${Object.keys(DUET_PARTS).join('|')}) *[:：]`);

interface SingerMark {
  singers: number[];
  /** Whether following lines without a mark go to the same singers. */
  carriesOn: boolean;
  /** How many characters the mark takes up. */
  length: number;
}

/** The singer mark at the very start of `text`, if there is one. */
export function readMark(text: string): SingerMark | null {
  const numbered = NUMBERED_MARK.exec(text)?.[0];
  if (numbered) {
    const voices = (numbered.match(/\d+/g) ?? []).map(Number);
    const singers = voices.includes(GROUP_VOICE) ? EVERYONE : tidySingers(voices);
    return { singers, carriesOn: false, length: numbered.length };
  }
  const all = ALL_MARK.exec(text)?.[0];
  if (all) return { singers: EVERYONE, carriesOn: false, length: all.length };

  const [duet, part = ''] = DUET_MARK.exec(text) ?? [];
  const singers = DUET_PARTS[part];
  return duet && singers ? { singers, carriesOn: true, length: duet.length } : null;
}

export function writeMark(singers: readonly number[]): string {
  return isEveryone(singers) && singers.length === EVERYONE.length
    ? 'all:'
    : `v${singers.join(',')}:`;
}
