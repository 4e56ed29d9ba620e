import { createPickedFiles } from './pickedFiles';
import { openSeparatedSong, type SongContext } from './separatedSong';
import { createSongQueue } from './songQueue';
import { createListeners } from '../../lib/listeners';
import { hearLyrics } from '../../lyrics/hearing';
import { KARAOKE_MINUTE } from '../../playback/freeMinutes';
import type { PickedFile } from '../../services/picker';
import type { Cast } from '../../show/newShow';
import type { Show } from '../../show/show';
import type { ImportJob } from '../../songs/importQueue';
import { describeImportError, SongMissingError } from '../../songs/songErrors';
import type { Library } from '../../storage/library';
import { type Backing, inKey } from '../backing';
import { createSingAlong, type SingAlong } from '../singAlong';
import { openSingerFader, type SingerFader } from '../singerFader';

export type Preparation =
  | { state: 'ready' }
  | { state: 'preparing'; fraction: number }
  | { state: 'failed'; message: string };

interface PartyState {
  singAlong: SingAlong;
  /** Of the first song's backing. */
  preparation: Preparation;
  /** Null while nobody is in Karaoke. */
  cast: Cast | null;
  /** The original singer, from 0 (off) to 1. */
  singerLevel: number;
  projectsWords: boolean;
}

type Context = SongContext & {
  library: Library;
  songs: { importFile(picked: PickedFile, job: ImportJob): Promise<Show> };
  shows: { changeCast(show: Show, cast: Partial<Cast>): void };
  freeMinutes: { charge(minuteId: string, playedMs: number): boolean };
};

const READY: Preparation = { state: 'ready' };

/** Karaoke's songs and its take. They outlive the screen, which Android can recreate at any time. */
export function createParty(context: Context) {
  const { services, library, songs, shows, analyses, freeMinutes } = context;
  const changes = createListeners();
  const backingLost = createListeners();
  const queue = createSongQueue(library, services.system.newId);
  let state: PartyState = {
    singAlong: newSingAlong(null),
    preparation: READY,
    cast: null,
    singerLevel: 0,
    projectsWords: false,
  };
  /** Unset while nobody is in Karaoke. Aborting it lets go of all that the song holds. */
  let current: { id?: string; controller: AbortController; fader?: SingerFader } | undefined;

  function update(next: Partial<PartyState>) {
    state = { ...state, ...next };
    changes.notify();
  }

  function newSingAlong(backing: Backing | null) {
    return createSingAlong(services, {
      backing,
      reachesLimit: (sungMs) => freeMinutes.charge(KARAOKE_MINUTE, sungMs),
      onBackingLost: backingLost.notify,
    });
  }

  function startOver(backing: Backing | null, preparation = state.preparation) {
    state.singAlong.pause();
    update({ singAlong: newSingAlong(backing), preparation });
  }

  function openFirstSong() {
    const [song] = queue.get();
    current?.controller.abort();
    current = { id: song?.id, controller: new AbortController() };
    if (song?.kind !== 'show') return startOver(song?.backing ?? null, READY);

    const { pumpkins, pumpkinCount, ownFaces, shareMode, energy } = song.show;
    const { signal } = current.controller;
    update({ cast: { pumpkins, pumpkinCount, ownFaces, shareMode, energy } });
    startOver(null, { state: 'preparing', fraction: 0 });
    prepare(song.show, signal).catch((error: unknown) => {
      if (!signal.aborted) fail(describeImportError(error));
    });
  }

  function fail(message: string) {
    update({ preparation: { state: 'failed', message } });
  }

  async function prepare({ id: showId, songId }: Show, signal: AbortSignal) {
    // A renewal would empty the song's cache.
    signal.addEventListener('abort', analyses.holdRenewals());
    const song = library.songs.get(songId);
    if (!song) throw new SongMissingError();
    const outcome = song.analysisState === 'ready' ? READY : await analyses.analyze(songId);
    if (signal.aborted) return;
    if (outcome.state === 'failed') return fail(outcome.message);

    function onProgress(fraction: number) {
      const isAwaited = !signal.aborted && state.preparation.state === 'preparing';
      if (isAwaited) update({ preparation: { state: 'preparing', fraction } });
    }
    const analysis = await songs.analysisOf(songId);
    const lyrics = library.directions.get(showId)?.lyrics;
    if (lyrics) await hearLyrics(lyrics, analysis.phones, { signal });
    const separated = await openSeparatedSong(context, song, { signal, onProgress });
    const fader = await openSingerFader(services.models, separated);
    if (signal.aborted || !current) return fader.release();
    signal.addEventListener('abort', () => void fader.release());
    current.fader = fader;
    startOver({ kind: 'audio', analysis, sound: fader.soundAt(state.singerLevel) }, READY);
  }

  async function importAsShow(picked: PickedFile, job: ImportJob): Promise<Show> {
    const show = await songs.importFile(picked, job);
    shows.changeCast(show, { ...state.cast });
    void analyses.analyze(show.songId);
    return { ...show, ...state.cast };
  }

  function hasUnsavedTake(): boolean {
    const { status, savedShow } = state.singAlong;
    return status() !== 'ready' && !library.shows.all().some(({ id }) => id === savedShow()?.id);
  }

  queue.subscribe(() => {
    if (current && current.id !== queue.get()[0]?.id) openFirstSong();
  });
  library.entitlement.subscribe(() => {
    if (library.entitlement.get().fullUnlocked) state.singAlong.liftLimit();
  });

  return {
    get: () => state,
    subscribe: changes.subscribe,
    onBackingLost: backingLost.subscribe,
    /** A change of its first song drops the take, as `startOver` and `changeKey` do. */
    queue,
    pickedFiles: createPickedFiles(services, importAsShow, queue.add),

    /** A show brings its own cast in place of this one. */
    enter(cast: Cast) {
      if (current) return;
      update({ cast });
      openFirstSong();
    },

    /** An unsaved take waits for the user's return, and so does a queue of several songs. */
    leave() {
      if (hasUnsavedTake()) return state.singAlong.pause();
      startOver(null, READY);
      current?.controller.abort();
      current = undefined;
      update({ cast: null });
      const [only, ...others] = queue.get();
      if (only && others.length === 0) queue.remove(only.id);
    },

    retry: openFirstSong,
    startOver: () => startOver(state.singAlong.backing()),

    changeKey(semitones: number) {
      const backing = state.singAlong.backing();
      if (backing?.kind === 'midi') startOver(inKey(backing, semitones));
    },

    changeSingerLevel(singerLevel: number) {
      update({ singerLevel });
      const backing = state.singAlong.backing();
      if (backing?.kind !== 'audio' || !current?.fader) return;
      state.singAlong.changeBacking({ ...backing, sound: current.fader.soundAt(singerLevel) });
    },

    changeCast: (cast: Cast) => update({ cast }),
    projectWords: (projectsWords: boolean) => update({ projectsWords }),
  };
}
