import type { Span } from '../lib/spans';
import { excerptOf } from '../playback/excerpt';
import { type NightSources, planRound, type Step } from '../playback/night/plan';
import type { Show } from '../show/show';
import type { Song } from '../show/song';
import type { SongReader } from '../songs/songReader';

/** Shorter than a live show's fades, since a video may start and end right on a word. */
const FADE_IN_MS = 100;
const FADE_OUT_MS = 700;

/** A video of one show is a single step. */
export function showStep(show: Show, songMs: number, range: Span): Step {
  const excerpt = excerptOf(songMs, range);
  return {
    ...excerpt,
    kind: 'song',
    show,
    fadeInMs: Math.min(excerpt.fadeInMs, FADE_IN_MS),
    fadeOutMs: Math.min(excerpt.fadeOutMs, FADE_OUT_MS),
    pauseMs: 0,
  };
}

/** A video of the night passes over a song whose file is gone, as the live night does. */
export async function withoutMissing(
  songs: readonly Song[],
  reader: Pick<SongReader, 'isMissing'>,
) {
  const missing = await Promise.all(songs.map(({ id }) => reader.isMissing(id)));
  return songs.filter((_, index) => !missing[index]);
}

type Sources = Omit<NightSources, 'songs'> & { songs: readonly Song[] };

/** One round of the playlist, or as many as it takes to come to the greeting. */
export function nightSteps({ playlist, shows, songs }: Sources): Step[] {
  const sources = {
    playlist: { ...playlist, waitForVisitors: false },
    shows,
    songs: songs.filter(({ analysisState }) => analysisState === 'ready'),
  };
  const roundOf = (round: number) => planRound(sources, 0, round);
  const songCount = roundOf(0).filter(({ kind }) => kind === 'song').length;
  const greets = songCount > 0 && shows.some(({ id }) => id === playlist.greetingShowId);
  const length = greets ? Math.ceil(playlist.songsPerGreeting / songCount) : 1;
  return Array.from({ length }, (_, round) => roundOf(round)).flat();
}
