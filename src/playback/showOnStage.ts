import memoizeOne from 'memoize-one';

import { excerptOf } from './excerpt';
import type { Analysis } from '../analysis/types';
import type { Cue } from '../choreography/casting';
import type { EyeSettings } from '../choreography/eyes';
import type { Score } from '../choreography/score';
import { cuesFor, scoreFor } from '../choreography/scoreFor';
import { directJoke, type Joke } from '../jokes/jokes';
import { createListeners } from '../lib/listeners';
import { createHearing } from '../lyrics/hearing';
import type { Direction } from '../show/direction';
import type { PorchPumpkins } from '../show/porch';
import type { Face } from '../show/pumpkin';
import type { Energy, ShareMode, Show } from '../show/show';
import type { Song } from '../show/song';
import type { SongReader } from '../songs/songReader';
import { type Staging, stagingOf } from '../stage/staging';
import type { Library } from '../storage/library';

/** A show with all that is needed to draw it. */
export interface StagedShow {
  show: Show;
  staging: Staging;
  analysis: Analysis;
  cues: Cue[];
  /** Planned at the first call, since that is most of the work and only the faces need it. */
  getScore: () => Score;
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

  // One each, since the editor can ask for a show's own faces while the projector asks for the porch.
  const scoreOnPorch = createScorer(library);
  const scoreInLineUp = createScorer(library);
  const hasHeard = createHearing(notify);

  function stagedOn(porch: PorchPumpkins | null): StagedShow | 'loading' | 'failed' {
    if (!show || !reading) return 'loading';
    if (typeof reading.result === 'string') return reading.result;
    const joke = typeof material === 'object' ? material : undefined;
    const score = porch ? scoreOnPorch : scoreInLineUp;
    const analysis = reading.result;
    const lyrics = library.directions.get(show.id)?.lyrics;
    const isHearing = !joke && !!lyrics && !hasHeard(lyrics, analysis.phones);
    return score({ show, analysis, range: range(), joke, isHearing }, porch);
  }

  return {
    open,
    showId: () => show?.id,
    material: () => material,
    range,
    /** Rejects if the open show's analysis can't be read. */
    whenRead: async () => reading?.done,

    get: () => stagedOn(show?.ownFaces ? null : library.porch.get().pumpkins),
    projected: () => stagedOn(library.porch.get().pumpkins),
    subscribe,
  };
}

interface Piece {
  show: Show;
  analysis: Analysis;
  range: Show['range'];
  /** Told in place of the show's song. */
  joke: Joke | undefined;
  /** While its lines are being heard, the score is made without phones, and so doesn't wait for them. */
  isHearing: boolean;
}

/** Scores a piece as the library now directs it, and gives the same result until that changes. */
function createScorer({ directions, settings }: Library) {
  // Given the show's fields one by one, so that a new name or size doesn't cast the song again.
  const cast = memoizeOne(
    (
      analysis: Analysis,
      isHearing: boolean,
      pumpkinCount: number,
      shareMode: ShareMode,
      energy: Energy,
      eyes: EyeSettings,
      trim: Show['range'],
      direction: Direction | undefined,
      ...faces: Face[]
    ) => {
      const production = {
        show: { pumpkinCount, shareMode, energy },
        analysis: isHearing ? { ...analysis, phones: new Uint8Array(0) } : analysis,
        direction,
        eyes,
        faces,
        range: excerptOf(analysis.durationMs, trim),
      };
      const cues = cuesFor(production);
      let score: Score | undefined;
      return { analysis, cues, getScore: () => (score ??= scoreFor(production, cues).score) };
    },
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

  return (
    { show, analysis, range, joke, isHearing }: Piece,
    porch: PorchPumpkins | null,
  ): StagedShow => {
    const staging = stage(show, porch);
    const { blink, glance, followSinger } = settings.get();
    const partCount = joke ? staging.faces.length : staging.partCount;
    const scored = cast(
      joke?.analysis ?? analysis,
      isHearing,
      partCount,
      joke ? 'turns' : show.shareMode,
      show.energy,
      eyesOf(blink, glance, followSinger),
      range,
      joke ? direct(joke, partCount) : directions.get(show.id),
      ...staging.faces,
    );
    return withShow(show, staging, scored);
  };
}
