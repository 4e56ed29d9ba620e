import { z } from 'zod';

/** Pumpkin numbers, ascending. Empty follows the sharing mode. */
const singers = z.array(z.int().min(1));

const timedWordRecord = z.object({ text: z.string(), startMs: z.number(), endMs: z.number() });
export type TimedWord = z.infer<typeof timedWordRecord>;

const lyricLineRecord = z.object({
  tMs: z.number(),
  text: z.string(),
  singers,
  /** Whom its file marked, once the user has chosen otherwise. */
  singersInFile: singers.optional(),
  /** Where a file ends the line without timing its words. */
  endMs: z.number().optional(),
  /** One for each word between spaces, where a file or the app has timed them. */
  words: z.array(timedWordRecord).optional(),
  /** How each word between spaces is pronounced, such as "l ay t". */
  pronunciations: z.array(z.string()).optional(),
  /** The app timed this line, and may be wrong. */
  unsure: z.boolean().optional(),
});
export type LyricLine = z.infer<typeof lyricLineRecord>;

const lyricsRecord = z.object({
  sourceName: z.string(),
  title: z.string().optional(),
  artist: z.string().optional(),
  /** In order of time, as the file gave them. */
  lines: z.array(lyricLineRecord),
  /** Pasted lines that the song doesn't sing. */
  unsung: z.array(z.string()).optional(),
  /** Positive is later. Kept apart from the lines, so shifting past 0:00 and back loses nothing. */
  shiftMs: z.number(),
});
export type Lyrics = z.infer<typeof lyricsRecord>;

/** Directs whatever is sung in a span of the song, so that it outlasts a new analysis. */
const phraseEditRecord = z.object({
  startMs: z.number(),
  endMs: z.number(),
  singers,
  muted: z.boolean(),
});
export type PhraseEdit = z.infer<typeof phraseEditRecord>;

/** Who sings what in one show, where the user has said so. Its id is the show's. */
export const directionRecord = z.object({
  id: z.string(),
  lyrics: lyricsRecord.nullable(),
  /** In order of time, and never overlapping. */
  phraseEdits: z.array(phraseEditRecord),
});
export type Direction = z.infer<typeof directionRecord>;

export function emptyDirection(showId: string): Direction {
  return { id: showId, lyrics: null, phraseEdits: [] };
}
