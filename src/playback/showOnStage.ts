import memoizeOne from 'memoize-one';

import type { Analysis } from '../analysis/types';
import type { Cue } from '../choreography/casting';
import type { Score } from '../choreography/score';
import { scoreFor } from '../choreography/scoreFor';
import { createListeners } from '../lib/listeners';
import type { Direction } from '../show/direction';
import type { Face } from '../show/pumpkin';
import type { Settings } from '../show/settings';
import type { Energy, ShareMode, Show } from '../show/show';
import type { Song } from '../show/song';
import type { SongReader } from '../songs/songReader';
import { type Staging, stagingOf } from '../stage/staging';
import type { Library } from '../storage/library';

/** A show with all that is needed to draw it. */
export interface ScoredShow {
  show: Show;
  staging: Staging;
  analysis: Analysis;
  cues: Cue[];
  score: Score;
}

/** One reading of one song's analysis. */
interface Reading {
  song: Song | undefined;
  result: Analysis | 'loading' | 'failed';
  done: Promise<Analysis>;
}

/** Keeps one show's analysis, cues and score in step with the library, making each only once. */
export function createShowOnStage(library: Library, songs: Pick<SongReader, 'analysisOf'>) {
  const { notify, subscribe } = createListeners();
  let show: Show | undefined;
  let reading: Reading | undefined;

  function read(songId: string): Reading {
    const song = library.songs.get(songId);
    if (reading && reading.song === song && reading.result !== 'failed') return reading;
    // A renewed song stays on stage with its old analysis until the new one has been read.
    const old = reading?.song?.id === songId ? reading.result : undefined;
    const meanwhile = typeof old === 'object' ? old : 'loading';
    const started: Reading = { song, result: meanwhile, done: songs.analysisOf(songId) };
    const finish = (result: Reading['result']) => {
      started.result = result;
      notify();
    };
    started.done.then(finish, () => finish('failed'));
    return started;
  }

  function open(showId: string) {
    show = library.shows.get(showId);
    reading = show && read(show.songId);
    notify();
  }

  for (const records of [
    library.shows,
    library.songs,
    library.directions,
    library.settings,
    library.porch,
  ]) {
    records.subscribe(() => show && open(show.id));
  }

  // Given the show's fields one by one, so that a new name or size doesn't cast the song again.
  const cast = memoizeOne(
    (
      analysis: Analysis,
      pumpkinCount: number,
      shareMode: ShareMode,
      energy: Energy,
      eyes: Settings,
      direction: Direction | undefined,
      ...faces: Face[]
    ) => ({
      analysis,
      ...scoreFor({ show: { pumpkinCount, shareMode, energy }, analysis, direction, eyes, faces }),
    }),
  );
  const stage = memoizeOne(stagingOf);
  const withShow = memoizeOne(
    (latest: Show, staging: Staging, scored: ReturnType<typeof cast>) => ({
      ...scored,
      staging,
      show: latest,
    }),
  );

  return {
    open,
    showId: () => show?.id,
    /** Rejects if the open show's analysis can't be read. */
    whenRead: async () => reading?.done,

    get(): ScoredShow | 'loading' | 'failed' {
      if (!show || !reading) return 'loading';
      if (typeof reading.result === 'string') return reading.result;
      const { id, shareMode, energy } = show;
      const { directions, settings, porch } = library;
      const staging = stage(show, porch.get().pumpkins);
      return withShow(
        show,
        staging,
        cast(
          reading.result,
          staging.partCount,
          shareMode,
          energy,
          settings.get(),
          directions.get(id),
          ...staging.faces,
        ),
      );
    },
    subscribe,
  };
}
