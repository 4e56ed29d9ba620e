import memoizeOne from 'memoize-one';

import { excerptOf } from './excerpt';
import type { Analysis } from '../analysis/types';
import type { Cue } from '../choreography/casting';
import type { EyeSettings } from '../choreography/eyes';
import type { Score } from '../choreography/score';
import { scoreFor } from '../choreography/scoreFor';
import { directJoke, type Joke } from '../jokes/jokes';
import { createListeners } from '../lib/listeners';
import type { Direction } from '../show/direction';
import type { Face } from '../show/pumpkin';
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

/** What a show's pumpkins perform: its song between its start and end, its whole song, or a joke. */
export type Material = 'trimmed' | 'whole' | Joke;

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
  let material: Material = 'trimmed';
  let reading: Reading | undefined;
  const range = () => (material === 'trimmed' ? show?.range : undefined) ?? null;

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

  function open(showId: string, toPerform = material) {
    material = toPerform;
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
      eyes: EyeSettings,
      trim: Show['range'],
      direction: Direction | undefined,
      ...faces: Face[]
    ) => ({
      analysis,
      ...scoreFor({
        show: { pumpkinCount, shareMode, energy },
        analysis,
        direction,
        eyes,
        faces,
        range: excerptOf(analysis.durationMs, trim),
      }),
    }),
  );
  const stage = memoizeOne(stagingOf);
  const direct = memoizeOne(directJoke);
  const eyesOf = memoizeOne((blink: boolean, glance: boolean, followSinger: boolean) => ({
    blink,
    glance,
    followSinger,
  }));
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
    material: () => material,
    range,
    /** Rejects if the open show's analysis can't be read. */
    whenRead: async () => reading?.done,

    get(): ScoredShow | 'loading' | 'failed' {
      if (!show || !reading) return 'loading';
      if (typeof reading.result === 'string') return reading.result;
      const { id, shareMode, energy } = show;
      const { directions, settings, porch } = library;
      const staging = stage(show, porch.get().pumpkins);
      const { blink, glance, followSinger } = settings.get();
      const joke = typeof material === 'object' ? material : undefined;
      const partCount = joke ? staging.faces.length : staging.partCount;
      return withShow(
        show,
        staging,
        cast(
          joke?.analysis ?? reading.result,
          partCount,
          shareMode,
          energy,
          eyesOf(blink, glance, followSinger),
          range(),
          joke ? direct(joke, partCount) : directions.get(id),
          ...staging.faces,
        ),
      );
    },
    subscribe,
  };
}
