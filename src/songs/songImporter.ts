import { writeWhole } from '../lib/writeWhole';
import type { Services } from '../services';
import { decodeSong } from './decodeSong';
import { ImportError } from './songErrors';
import { requireSpaceFor } from './space';
import { MODEL_VERSION } from '../analysis/types';
import type { PickedFile } from '../services/picker';
import { type Direction, emptyDirection } from '../show/direction';
import { extensionOf, titleOf } from '../show/names';
import { type Cast, castOf, newShow } from '../show/newShow';
import type { Show } from '../show/show';
import type { Song } from '../show/song';
import type { Library } from '../storage/library';
import { decodedPath, sourcePath, voicePath } from '../storage/paths';
import { removeSongFiles } from '../storage/songFiles';

const DEMO_TITLE = 'Pumpkins on the Porch';
const DEMO_CAST: Partial<Cast> = { pumpkinCount: 3, shareMode: 'auto' };

type WriteTo = (path: string) => Promise<void>;

interface Source {
  title: string;
  extension: string;
  writeSound: WriteTo;
  /** The singer alone. If it is given, the mouths follow it and not the sound. */
  writeVoice?: WriteTo;
}

export interface Recording extends Omit<Source, 'extension'> {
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
  const { assets, files, system } = services;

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

  function storeFiles({ title, extension, writeSound, writeVoice }: Source): Promise<Song> {
    const id = system.newId();
    const localPath = sourcePath(id, extension);
    return orLeaveNothing<Song>(id, async () => {
      // Song files beside a library that was never saved would look like a lost library.
      await library.saved();
      await writeSound(localPath);
      await writeVoice?.(voicePath(id));
      const { durationMs } = await decodeSong(services, localPath, decodedPath(id));
      return {
        id,
        title,
        localPath,
        voicePath: writeVoice ? voicePath(id) : null,
        durationMs,
        analysisState: 'pending',
        modelVersion: MODEL_VERSION,
      };
    });
  }

  async function storePickedFile({ name, path }: PickedFile): Promise<Song> {
    try {
      const writeSound: WriteTo = (to) => files.move(path, to);
      return await storeFiles({ title: titleOf(name), extension: extensionOf(name), writeSound });
    } finally {
      await files.remove(path);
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
    /** Stores a song's files but not its record: the first step of replacing a show's song. */
    storePickedFile,

    /** Undoes `storePickedFile`. */
    discard: (song: Song) => removeSongFiles(files, song.id),

    importFile: async (picked: PickedFile) => addWithShow(await storePickedFile(picked)),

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
