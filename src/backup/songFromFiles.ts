import { decodeAnalysis } from '../analysis/trackFile';
import { MODEL_VERSION } from '../analysis/types';
import type { Files } from '../services/files';
import { extensionOf } from '../show/names';
import type { Song } from '../show/song';
import type { Codecs } from '../songs/inspectFile';
import { parseMetadata } from '../songs/parseMetadata';
import { MAX_SONG_MS } from '../songs/songLength';
import { namesOf } from '../songs/songNames';
import { openWav } from '../sound/wav';
import { keptPath, songFolder, sourcePath, trackPath, voicePath, workPath } from '../storage/paths';

async function readTrack(files: Files, songId: string) {
  try {
    return decodeAnalysis(await files.read(keptPath(trackPath(songId))));
  } catch {
    return undefined;
  }
}

/** 0 for a file that can't be played. */
async function measureMs({ decoder, files }: Codecs, path: string): Promise<number> {
  const wavPath = workPath('old-song.wav');
  try {
    await decoder.decodeToWav(path, wavPath);
    return (await openWav(files, wavPath)).durationMs;
  } catch {
    return 0;
  } finally {
    await files.remove(wavPath);
  }
}

/** Makes the record of an old library's song anew, from its files. Null if they hold no song. */
export async function songFromFiles(
  codecs: Codecs,
  id: string,
  takenTitles: string[],
): Promise<Song | null> {
  const { files } = codecs;
  const paths = (await files.namesIn(keptPath(songFolder(id)))).map(
    (name) => `${songFolder(id)}/${name}`,
  );
  const localPath = paths.find((path) => path === sourcePath(id, extensionOf(path)));
  if (!localPath) return null;

  const track = await readTrack(files, id);
  const durationMs = track?.durationMs ?? (await measureMs(codecs, keptPath(localPath)));
  if (durationMs <= 0 || durationMs > MAX_SONG_MS) return null;

  const metadata = await parseMetadata(files, keptPath(localPath), { estimateDuration: true });
  return {
    id,
    ...namesOf('', { ...metadata?.common, isSoundOnly: true }, takenTitles),
    localPath,
    voicePath: paths.includes(voicePath(id)) ? voicePath(id) : null,
    durationMs,
    analysisState: track ? 'ready' : 'pending',
    modelVersion: track?.modelVersion ?? MODEL_VERSION,
    loudnessLufs: track?.loudnessLufs,
  };
}
