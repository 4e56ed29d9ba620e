import { endsEarly } from './endsEarly';
import { parseMetadata } from './parseMetadata';
import { ImportError } from './songErrors';
import { isSurelyTooLong, MAX_SONG_MS } from './songLength';
import { requireSpaceFor } from './space';
import type { Services } from '../services';
import type { Files } from '../services/files';

export type Codecs = Pick<Services, 'decoder' | 'files'>;

/** What a file says of itself. */
export interface FileFacts {
  title?: string;
  artist?: string;
  /** False for a video, and for a format that may be one. */
  isSoundOnly: boolean;
  /** Set where the decoder would go by the name, because a large cover hides the sound from it. */
  extension?: string;
  /** 0 if it states none. */
  statedMs: number;
  endsEarly: boolean;
}

const EXTENSIONS: Record<string, string> = {
  MPEG: 'mp3',
  'ADTS/MPEG-2': 'aac',
  'ADTS/MPEG-4': 'aac',
  FLAC: 'flac',
};

/** An mp3's length may be an estimate, so its frames are counted unless it is far too long. */
async function readMetadata(files: Files, path: string) {
  const quick = await parseMetadata(files, path, { estimateDuration: true });
  const { container, duration = 0 } = quick?.format ?? {};
  const needsCount = container === 'MPEG' && duration * 1000 < 2 * MAX_SONG_MS;
  return needsCount ? parseMetadata(files, path, { estimateDuration: false }) : quick;
}

/** Reads a file without decoding it. Throws an `ImportError` if that already rules it out. */
export async function inspectFile({ decoder, files }: Codecs, path: string): Promise<FileFacts> {
  const sizeBytes = await files.sizeOf(path);
  if (!sizeBytes) throw new ImportError('empty');

  const { format, common } = (await readMetadata(files, path)) ?? {};
  if (format?.hasVideo && format.hasAudio === false) throw new ImportError('silentVideo');

  const statedMs = format?.duration
    ? format.duration * 1000
    : ((await decoder.statedDurationMs(path)) ?? 0);
  const length = { statedMs, endsEarly: await endsEarly(files, path) };
  if (isSurelyTooLong({ ...length, sizeBytes }, format)) throw new ImportError('tooLong');
  await requireSpaceFor(files, Math.min(statedMs, MAX_SONG_MS));

  return {
    title: common?.title,
    artist: common?.artist,
    isSoundOnly: format?.hasAudio === true && format.hasVideo === false,
    extension: EXTENSIONS[format?.container ?? ''],
    ...length,
  };
}
