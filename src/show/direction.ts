import { z } from 'zod';

/** Pumpkin numbers, ascending. Empty follows the sharing mode. */
const singers = z.array(z.int().min(1));

const lyricLineRecord = z.object({ tMs: z.number(), text: z.string(), singers });
export type LyricLine = z.infer<typeof lyricLineRecord>;

const lyricsRecord = z.object({
  sourceName: z.string(),
  /** In order of time, as the file gave them. */
  lines: z.array(lyricLineRecord),
  /** Positive is later. Kept apart from the lines, so shifting past 0:00 and back loses nothing. */
  shiftMs: z.number(),
});
export type Lyrics = z.infer<typeof lyricsRecord>;

/** Directs the phrase that starts at `startMs`. An edit in the middle of a phrase splits it there. */
const phraseEditRecord = z.object({ startMs: z.number(), singers, muted: z.boolean() });
export type PhraseEdit = z.infer<typeof phraseEditRecord>;

/** Who sings what in one show, where the user has said so. Its id is the show's. */
export const directionRecord = z.object({
  id: z.string(),
  lyrics: lyricsRecord.nullable(),
  /** In order of time. */
  phraseEdits: z.array(phraseEditRecord),
});
export type Direction = z.infer<typeof directionRecord>;

export function emptyDirection(showId: string): Direction {
  return { id: showId, lyrics: null, phraseEdits: [] };
}
