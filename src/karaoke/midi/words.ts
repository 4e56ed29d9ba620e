import { linesOf } from './lines';
import { withoutMarks } from './marks';
import { type DataEvent, KIND } from './trackEvents';
import { countStarted } from '../../lib/spans';
import { forEachPaced } from '../../lib/uiBreaks';
import { decodeText, NotUnicodeError } from '../../lyrics/decodeText';
import type { PromptLine, Syllable } from '../prompter';

export type TextEvent = DataEvent & { tMs: number };

/** With each of its first bytes as one character, since its encoding isn't known yet. */
type RawText = TextEvent & { raw: string };
const RAW_BYTES = 200;

/** A .kar file's title and credits, the {tags} of lyric events, and chord marks such as %Am. */
const NOT_SUNG = /^(@|\{[@#].*\}$|\{\}$|%[A-HN])/;
const KAR_MARK = /^(@K|[\\/])/;

/** Text events are also used for notes to the band: numbers, sections and chords. */
const REMARKS = [
  /\d/,
  /^\W*(intro|verse|chorus|refrain|bridge|solo|break|fill|interlude|outro|coda|end(ing)?)\b/i,
  /^[A-H][#b]?(m|maj|min|dim|aug|sus)?(\/[A-H][#b]?)?$/,
];
const FEWEST_PLAIN_TEXTS = 6;

/** A file doesn't say how long a line's last syllable is held. */
const LAST_SYLLABLE_MS = 1500;

/** The sung words. Throws `NotUnicodeError`. */
export async function readWords(events: TextEvent[], encoding?: string): Promise<PromptLine[]> {
  let lines: PromptLine[] = [];
  for (const texts of await sungTracks(events)) {
    const added = linesOf(withoutMarks(await decode(texts, encoding)));
    // A duet's other singer has lines between these. A choir's other parts would only repeat them.
    const between = added.filter((line) => !isMostlyDuring(lines, line));
    lines = [...lines, ...between].sort((a, b) => a.startMs - b.startMs);
  }
  return lines.map((line, index) => ({
    ...line,
    endMs: Math.min(line.endMs + LAST_SYLLABLE_MS, lines[index + 1]?.startMs ?? Infinity),
  }));
}

/** The tracks with words, fullest first. Many files hold them twice, as text and as lyrics. */
async function sungTracks(events: TextEvent[]): Promise<RawText[][]> {
  const byTrack = { text: [] as RawText[][], lyrics: [] as RawText[][] };
  await forEachPaced(events, (event) => {
    const raw = String.fromCharCode(...event.data.subarray(0, RAW_BYTES));
    const tracks = event.kind === KIND.text ? byTrack.text : byTrack.lyrics;
    (tracks[event.track] ??= []).push({ ...event, raw });
  });
  const text = Object.values(byTrack.text);
  const kar = fullestFirst(text.filter((texts) => texts.some(({ raw }) => KAR_MARK.test(raw))));
  const lyrics = fullestFirst(Object.values(byTrack.lyrics));
  const marked = countWritten(lyrics[0]) > countWritten(kar[0]) ? lyrics : kar;
  return marked.length > 0 ? marked : fullestFirst(text.map(withoutTitle).filter(seemsSung));
}

function fullestFirst(tracks: RawText[][]): RawText[][] {
  return tracks
    .map((texts) => texts.filter(({ raw }) => !NOT_SUNG.test(raw)))
    .filter((texts) => countWritten(texts) > 0)
    .sort((a, b) => countWritten(b) - countWritten(a));
}

function countWritten(texts: RawText[] = []): number {
  return texts.filter(({ raw }) => raw.trim() !== '').length;
}

function withoutTitle(texts: RawText[]): RawText[] {
  return texts.filter(({ tick, raw }) => tick > 0 || !/\S\s+\S/.test(raw));
}

function seemsSung(texts: RawText[]): boolean {
  const sung = texts.filter(({ raw }) => !REMARKS.some((remark) => remark.test(raw)));
  const moments = new Set(sung.map(({ tick }) => tick)).size;
  return moments >= Math.max(FEWEST_PLAIN_TEXTS, countWritten(texts) / 2);
}

async function decode(texts: RawText[], encoding?: string): Promise<Syllable[]> {
  const syllables: Syllable[] = [];
  try {
    await forEachPaced(texts, ({ tMs, data }) => {
      syllables.push({ startMs: Math.round(tMs), text: decodeText(data, encoding) });
    });
    return syllables;
  } catch (error) {
    if (!(error instanceof NotUnicodeError)) throw error;
    // One syllable would be too little for the user to know the right encoding by.
    throw new NotUnicodeError(Uint8Array.from(texts.flatMap(({ data }) => Array.from(data))));
  }
}

function isMostlyDuring(lines: PromptLine[], { syllables }: PromptLine): boolean {
  const during = syllables.filter(
    ({ startMs }) => startMs <= (lines[countStarted(lines, startMs) - 1]?.endMs ?? -1),
  );
  return during.length >= syllables.length / 2;
}
