import { z } from 'zod';

import { directionRecord } from '../show/direction';
import { extensionOf } from '../show/names';
import type { Playlist } from '../show/playlist';
import type { PorchPumpkins } from '../show/porch';
import { videoChoicesRecord } from '../show/render';
import { type Show, showRecord } from '../show/show';
import { type Song, songRecord } from '../show/song';
import { MAX_SONG_MS } from '../songs/songLength';
import type { Library } from '../storage/library';
import { photoPath, sourcePath, trackPath, voicePath } from '../storage/paths';

/** Ids name folders, so one from outside the library must be a plain UUID. */
export const idSchema = z.uuid().lowercase();

const namesOwnFiles = (song: Song) =>
  song.localPath === sourcePath(song.id, extensionOf(song.localPath)) &&
  (song.voicePath === null || song.voicePath === voicePath(song.id));

/** A show with every record that it needs, as it travels between libraries. */
export const wholeShowSchema = z
  .object({
    show: showRecord.extend({ id: idSchema, songId: idSchema, updatedAt: z.int().nonnegative() }),
    song: songRecord
      .extend({ id: idSchema, durationMs: z.number().positive().max(MAX_SONG_MS) })
      .refine(namesOwnFiles)
      .optional(),
    direction: directionRecord.omit({ id: true }).optional(),
    videoChoices: videoChoicesRecord.omit({ id: true }).optional(),
  })
  .refine(({ show, song }) => !song || song.id === show.songId);
export type WholeShow = z.infer<typeof wholeShowSchema>;

/** What a backup, a sent show or an old library holds. */
export interface Contents {
  shows: WholeShow[];
  porch: PorchPumpkins | null;
  playlist: Playlist | null;
}

type Tables = Pick<Library, 'songs' | 'directions' | 'videoChoices'>;

export function wholeShowOf({ songs, directions, videoChoices }: Tables, show: Show): WholeShow {
  return {
    show,
    song: songs.get(show.songId),
    direction: directions.get(show.id),
    videoChoices: videoChoices.get(show.id),
  };
}

/** Stems and the decoded song are made again when needed. The track would take an analysis. */
export function songPathsOf(song: Song): string[] {
  const track = song.analysisState === 'ready' ? trackPath(song.id) : null;
  return [track, song.voicePath, song.localPath].filter((path) => path !== null);
}

export function pathsOf({ show, song, videoChoices }: WholeShow): string[] {
  return [...(song ? songPathsOf(song) : []), ...(videoChoices ? [photoPath(show.id)] : [])];
}
