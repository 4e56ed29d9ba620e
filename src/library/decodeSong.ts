import type { Services } from '../services';
import { openWav, type Wav } from '../sound/wav';
import { ImportError, MAX_SONG_MINUTES } from './songErrors';
import { requireSpaceFor } from './space';

type Codecs = Pick<Services, 'decoder' | 'files'>;

/** The extra second is for encoders, which pad a song of exactly the limit past it. */
const MAX_SONG_MS = MAX_SONG_MINUTES * 60_000 + 1000;

/** The longest song at 512 kbit/s, about the most that stereo AAC carries. */
const MAX_AAC_BYTES = (MAX_SONG_MS * 512) / 8;

/**
 * Decodes a file that the user brought. If it isn't a song that the app can take, this throws an
 * `ImportError` and leaves nothing at `wavPath`.
 */
export async function decodeSong(codecs: Codecs, path: string, wavPath: string): Promise<Wav> {
  const { decoder, files } = codecs;
  const sizeBytes = await files.sizeOf(path);
  if (!sizeBytes) throw new ImportError('empty');

  // Raw AAC states no length, and a guess from a quiet opening can be many times too long.
  const mustBeMeasured = path.endsWith('.aac') && sizeBytes <= MAX_AAC_BYTES;
  const statedMs = mustBeMeasured ? 0 : ((await decoder.statedDurationMs(path)) ?? 0);
  if (statedMs > MAX_SONG_MS) throw new ImportError('tooLong');
  await requireSpaceFor(files, statedMs);

  try {
    await decoder.decodeToWav(path, wavPath);
  } catch (cause) {
    await requireSpaceFor(files, statedMs || MAX_SONG_MS);
    throw new ImportError('notAudio', { cause });
  }

  const wav = await openWav(files, wavPath);
  if (wav.durationMs > 0 && wav.durationMs <= MAX_SONG_MS) return wav;
  await files.remove(wavPath);
  throw new ImportError(wav.durationMs === 0 ? 'empty' : 'tooLong');
}
