import { JOKES } from '../../jokes/jokes';
import { chance } from '../../lib/curves';
import { type Playlist, SHORTEST_PAUSE_MS, showsOf } from '../../show/playlist';
import type { Show } from '../../show/show';
import type { Song } from '../../show/song';
import { type Excerpt, excerptOf } from '../excerpt';

/** Broadcast loudness, which leaves room for a recording's peaks. A fainter one is raised to it. */
const QUIETEST_LEVEL_LUFS = -23;

/** Any more would make hiss of a recording that is all but silent. */
const MOST_GAIN_DB = 20;

/** Stands in until a song's loudness has been measured. */
const USUAL_LUFS = -12;

/** So that the other pauses are left for dozing and pulling faces. */
const SONGS_PER_JOKE = 2;

type Sound = Pick<Song, 'durationMs' | 'loudnessLufs'>;

/** A joke is an index into `JOKES`, told by the pumpkins of the show before it. */
type Piece = { kind: 'song' | 'greeting'; show: Show } | { kind: 'joke'; show: Show; joke: number };

/** One thing that the pumpkins perform, and the silence after it. */
export type Step = Piece & Excerpt & { pauseMs: number };

/** The playlist, and the records that it names. */
export interface NightSources {
  playlist: Playlist;
  shows: readonly Show[];
  songs: readonly (Sound & Pick<Song, 'id'>)[];
}

/**
 * One time through the playlist, counting from 0. Rounds follow each other, or themselves, without
 * a seam. The same whole number `seed` gives the same order.
 */
export function planRound({ playlist, shows, songs }: NightSources, seed: number, round: number) {
  const withSound = (kind: 'song' | 'greeting') => (show: Show) => {
    const sound = songs.find(({ id }) => id === show.songId);
    return sound ? [{ kind, show, sound }] : [];
  };
  const listed = showsOf(playlist, shows).flatMap(withSound('song'));
  const greetings = shows
    .filter(({ id }) => id === playlist.greetingShowId)
    .flatMap(withSound('greeting'));
  // Pumpkins that wait for visitors go straight back to sleep.
  const jokes = playlist.betweenSongs === 'jokes' && !playlist.waitForVisitors ? JOKES : [];
  const wholePauseMs = playlist.waitForVisitors ? 0 : playlist.pauseSeconds * 1000;
  const levelLufs = levelFor(
    [...listed, ...greetings].map(({ sound }): Sound => sound).concat(jokes),
  );

  /** `sungBefore` counts songs from the start of the night. */
  function between(show: Show, sungBefore: number): (Piece & { sound: Sound })[] {
    const joke = (seed + Math.floor(sungBefore / SONGS_PER_JOKE)) % JOKES.length;
    const sound = sungBefore % SONGS_PER_JOKE === 0 && jokes[joke];
    const greets = (sungBefore + 1) % playlist.songsPerGreeting === 0;
    return [
      ...(sound ? [{ kind: 'joke' as const, show, joke, sound }] : []),
      ...(greets ? greetings : []),
    ];
  }

  const order = playlist.shuffle ? shuffled(listed, seed, round) : listed;
  return order.flatMap((song, place): Step[] => {
    const pieces = [song, ...between(song.show, round * order.length + place)];
    const pauseMs = Math.max(SHORTEST_PAUSE_MS, Math.round(wholePauseMs / pieces.length));
    return pieces.map(({ sound, ...piece }) => ({
      ...piece,
      ...excerptOf(sound.durationMs, piece.kind === 'joke' ? null : piece.show.range),
      gain: 10 ** (Math.min(levelLufs - loudnessOf(sound), MOST_GAIN_DB) / 20),
      pauseMs,
    }));
  });
}

export function lengthOf(steps: readonly Step[]): number {
  return steps.reduce((sumMs, step) => sumMs + step.endMs - step.startMs + step.pauseMs, 0);
}

const loudnessOf = (sound: Sound) => sound.loudnessLufs ?? USUAL_LUFS;

/** Turning a song up to a louder one could clip it, so the quietest sets the level. */
function levelFor(sounds: readonly Sound[]): number {
  return Math.max(QUIETEST_LEVEL_LUFS, Math.min(...sounds.map(loudnessOf)));
}

/** A new order for each round, which never opens with what closed the round before. */
function shuffled<Item>(items: readonly Item[], seed: number, round: number): Item[] {
  const orderOf = (number: number) =>
    items
      .map((item, place) => ({ item, lot: chance(seed + number, place) }))
      .sort((a, b) => a.lot - b.lot)
      .map(({ item }) => item);

  if (round === 0 || items.length <= 2) return orderOf(0);
  const order = orderOf(round);
  const repeats = order[0] === orderOf(round - 1).at(-1);
  return repeats ? [...order.slice(0, 2).reverse(), ...order.slice(2)] : order;
}
