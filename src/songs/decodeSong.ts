import type { Services } from '../services';
import { ImportError, MAX_SONG_MINUTES } from './songErrors';
import { requireSpaceFor } from './space';
import type { Files } from '../services/files';
import { openWav, type Wav } from '../sound/wav';

type Codecs = Pick<Services, 'decoder' | 'files'>;

/** The extra second is for encoders, which pad a song of exactly the limit past it. */
const MAX_SONG_MS = MAX_SONG_MINUTES * 60_000 + 1000;

/** The longest song at 512 kbit/s, which is more than mp3 or stereo AAC carries. */
const MAX_STREAM_BYTES = (MAX_SONG_MS * 512) / 8;

/**
 * Decodes a file that the user brought. If it isn't a song that the app can take, this throws an
 * `ImportError` and leaves nothing at `wavPath`.
 */
export async function decodeSong(codecs: Codecs, path: string, wavPath: string): Promise<Wav> {
  const { decoder, files } = codecs;
  const sizeBytes = await files.sizeOf(path);
  if (!sizeBytes) throw new ImportError('empty');

  const statedMs = (await decoder.statedDurationMs(path)) ?? 0;
  const seemsTooLong = statedMs > MAX_SONG_MS;
  if (seemsTooLong && (sizeBytes > MAX_STREAM_BYTES || (await statesExactLength(files, path)))) {
    throw new ImportError('tooLong');
  }
  await requireSpaceFor(files, Math.min(statedMs, MAX_SONG_MS));

  try {
    await decoder.decodeToWav(path, wavPath);
  } catch (cause) {
    if (seemsTooLong) throw new ImportError('tooLong', { cause });
    await requireSpaceFor(files, statedMs);
    throw new ImportError('notAudio', { cause });
  }

  const wav = await openWav(files, wavPath);
  if (wav.durationMs > 0 && wav.durationMs <= MAX_SONG_MS) return wav;
  await files.remove(wavPath);
  throw new ImportError(wav.durationMs === 0 ? 'empty' : 'tooLong');
}

/**
 * WAV and MP4 do, whatever they are named. The length of mp3 or raw AAC may be a guess from its
 * first frames, and a quiet opening makes that many times too long.
 */
async function statesExactLength(files: Files, path: string): Promise<boolean> {
  const start = String.fromCharCode(...(await files.read(path, { offset: 0, length: 8 })));
  return start.startsWith('RIFF') || start.endsWith('ftyp');
}
