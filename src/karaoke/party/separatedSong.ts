import { writeStems } from '../../analysis/analyzeSong';
import type { Watch } from '../../lib/watch';
import type { Services } from '../../services';
import type { Song } from '../../show/song';
import type { Analyses } from '../../songs/analyses';
import type { SongReader } from '../../songs/songReader';
import { openCachedSound } from '../../sound/openCachedSound';
import { openWav, type Wav } from '../../sound/wav';
import { accompanimentPath, songCacheFolder, vocalsPath } from '../../storage/paths';
import type { SeparatedSong } from '../singerFader';

export interface SongContext {
  services: Services;
  songs: SongReader;
  analyses: Analyses;
}

/** A recording's analysis heard its voice alone, so those stems aren't the stems of its sound. */
function stemPathsOf({ id, voicePath }: Song) {
  if (!voicePath) return { vocalsPath: vocalsPath(id), accompanimentPath: accompanimentPath(id) };
  const mix = `${songCacheFolder(id)}/mix`;
  return { vocalsPath: `${mix}-vocals.wav`, accompanimentPath: `${mix}-accompaniment.wav` };
}

/** A stored song with its stems. They are cache, so they are made again whenever they are gone. */
export async function openSeparatedSong(
  { services, songs, analyses }: SongContext,
  song: Song,
  watch: Watch,
): Promise<SeparatedSong> {
  const { files } = services;
  // A renewal that has just been stopped takes the stems away as it ends.
  await analyses.outcomeOf(song.id);
  const sound = await songs.soundOf(song.id);
  const paths = stemPathsOf(song);

  async function openStem(path: string): Promise<Wav> {
    const isThere = await files.sizeOf(path);
    if (!isThere) await analyses.betweenJobs(() => writeStems(services, sound, paths, watch));
    return openWav(files, path);
  }

  return {
    sound,
    vocals: await openCachedSound(() => openStem(paths.vocalsPath)),
    accompaniment: await openCachedSound(() => openStem(paths.accompanimentPath)),
  };
}
