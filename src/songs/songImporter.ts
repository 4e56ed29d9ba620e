import { COPIED } from './copyIn';
import { decodeSong, explainFailure, isCutShort } from './decodeSong';
import type { ImportJob } from './importQueue';
import { type FileFacts, inspectFile } from './inspectFile';
import { ImportError } from './songErrors';
import { namesOf } from './songNames';
import { requireSpaceFor } from './space';
import { MODEL_VERSION } from '../analysis/types';
import { stopIfCanceled } from '../lib/watch';
import { writeWhole } from '../lib/writeWhole';
import type { Services } from '../services';
import type { PickedFile } from '../services/picker';
import { type Direction, emptyDirection } from '../show/direction';
import { extensionOf } from '../show/names';
import { type Cast, castOf, newShow } from '../show/newShow';
import type { Show } from '../show/show';
import type { Song } from '../show/song';
import type { Library } from '../storage/library';
import { decodedPath, sourcePath, voicePath } from '../storage/paths';
import { removeSongFiles } from '../storage/songFiles';

export const DEMO_TITLE = 'Pumpkins on the Porch';
const DEMO_CAST: Partial<Cast> = { pumpkinCount: 3, shareMode: 'auto' };

/** An import's progress once only decoding is left. */
const STORED = 0.75;

/** A song's title never changes, and is all that marks the demo in a library of format 1. */
export const isDemo = ({ title }: Song) => title === DEMO_TITLE;

export type SongImporter = ReturnType<typeof createSongImporter>;

type WriteTo = (path: string) => Promise<void>;

interface Source {
  title: string;
  artist?: string;
  extension: string;
  /** Of the file that the sound came from, if it has been inspected. */
  facts?: FileFacts;
  writeSound: WriteTo;
  /** The singer alone. If it is given, the mouths follow it and not the sound. */
  writeVoice?: WriteTo;
}

export interface Recording extends Pick<Source, 'title' | 'writeSound' | 'writeVoice'> {
  cast?: Partial<Cast>;
  direction?: Partial<Omit<Direction, 'id'>>;
}

/**
 * Takes songs in, ready for analysis. Files are written before the records that name them, so an
 * import that is cut off leaves only files that the next launch sweeps away.
 */
export function createSongImporter(
  services: Pick<Services, 'assets' | 'decoder' | 'files' | 'system'>,
  library: Library,
) {
  const { assets, decoder, files, system } = services;

  async function orLeaveNothing<Result>(songId: string, step: () => Promise<Result>) {
    try {
      return await step();
    } catch (error) {
      try {
        if (!(error instanceof ImportError)) await requireSpaceFor(files, 0);
      } finally {
        await removeSongFiles(files, songId);
      }
      throw error;
    }
  }

  function storeFiles(source: Source, job?: ImportJob): Promise<Song> {
    const { title, artist, extension, facts, writeSound, writeVoice } = source;
    const id = system.newId();
    const localPath = sourcePath(id, extension);
    return orLeaveNothing<Song>(id, async () => {
      // Song files beside a library that was never saved would look like a lost library.
      await library.saved();
      await writeSound(localPath);
      await writeVoice?.(voicePath(id));
      stopIfCanceled(job?.signal);
      job?.report('Reading the sound…', STORED);
      const { durationMs } = await decodeSong(services, localPath, decodedPath(id), facts);
      stopIfCanceled(job?.signal);
      return {
        id,
        title,
        artist,
        localPath,
        voicePath: writeVoice ? voicePath(id) : null,
        durationMs,
        isCutShort: facts && isCutShort(facts, durationMs),
        analysisState: 'pending',
        modelVersion: MODEL_VERSION,
      };
    });
  }

  async function sourceOf({ name, path }: PickedFile): Promise<Source> {
    const facts = await inspectFile(services, path);
    const takenTitles = library.songs.all().map(({ title }) => title);
    const known = { ...namesOf(name, facts, takenTitles), facts };
    if (facts.isSoundOnly) {
      const extension = facts.extension ?? extensionOf(name);
      return { ...known, extension, writeSound: (to) => files.move(path, to) };
    }
    const writeSound: WriteTo = (to) =>
      decoder.extractSound(path, to).catch((cause: unknown) => explainFailure(files, facts, cause));
    return { ...known, extension: 'm4a', writeSound };
  }

  async function storePickedFile(picked: PickedFile, job?: ImportJob): Promise<Song> {
    try {
      job?.report('Finding the sound…', COPIED);
      return await storeFiles(await sourceOf(picked), job);
    } finally {
      await files.remove(picked.path);
    }
  }

  function porchCast() {
    const { pumpkins } = library.porch.get();
    return pumpkins ? castOf(pumpkins) : undefined;
  }

  function addWithShow(
    song: Song,
    cast?: Partial<Cast>,
    direction?: Recording['direction'],
  ): Promise<Show> {
    const show = newShow(system.newId(), song, cast ?? porchCast());
    return orLeaveNothing(song.id, async () => {
      library.transaction(() => {
        library.songs.put(song);
        library.shows.put(show);
        if (direction) library.directions.put({ ...emptyDirection(show.id), ...direction });
      });
      try {
        await library.saved();
        return show;
      } catch (error) {
        library.transaction(() => {
          library.directions.remove(show.id);
          library.shows.remove(show.id);
          library.songs.remove(song.id);
        });
        throw error;
      }
    });
  }

  return {
    /** Stores a song's files but not its record. */
    storePickedFile,

    /** Stores the record of a song whose files are stored, and a new show of it. */
    addWithShow,

    /** Undoes `storePickedFile`. */
    discard: (song: Song) => removeSongFiles(files, song.id),

    importFile: async (picked: PickedFile, job?: ImportJob) =>
      addWithShow(await storePickedFile(picked, job)),

    /** The caller writes WAV files. */
    importRecording: async ({ cast, direction, ...recording }: Recording) =>
      addWithShow(await storeFiles({ ...recording, extension: 'wav' }), cast, direction),

    async importDemo() {
      const bytes = await assets.read('demoSong');
      const writeSound: WriteTo = (to) => writeWhole(files, to, (writer) => writer.append(bytes));
      const song = await storeFiles({ title: DEMO_TITLE, extension: 'm4a', writeSound });
      return addWithShow(song, porchCast() ?? DEMO_CAST);
    },
  };
}
