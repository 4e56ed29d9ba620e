import { type Codecs, type FileFacts, inspectFile } from './inspectFile';
import { ImportError } from './songErrors';
import { MAX_SONG_MS } from './songLength';
import { requireSpaceFor } from './space';
import type { Files } from '../services/files';
import { openWav, type Wav } from '../sound/wav';

/** More than any encoder's padding. */
const LEAST_MISSING_MS = 500;

/** Throws the `ImportError` that names the likely cause of the decoder's failure. */
export async function explainFailure(
  files: Files,
  facts: FileFacts,
  cause: unknown,
): Promise<never> {
  if (facts.statedMs > MAX_SONG_MS) throw new ImportError('tooLong', { cause });
  await requireSpaceFor(files, facts.statedMs);
  throw new ImportError(facts.endsEarly ? 'cutShort' : 'notAudio', { cause });
}

/** Decodes a file that the user brought. Throws an `ImportError` if the app can't take it. */
export async function decodeSong(
  codecs: Codecs,
  path: string,
  wavPath: string,
  inspected?: FileFacts,
): Promise<Wav> {
  const { decoder, files } = codecs;
  const facts = inspected ?? (await inspectFile(codecs, path));
  await decoder
    .decodeToWav(path, wavPath)
    .catch((cause: unknown) => explainFailure(files, facts, cause));

  const wav = await openWav(files, wavPath);
  if (wav.durationMs === 0) throw new ImportError(facts.endsEarly ? 'cutShort' : 'empty');
  if (wav.durationMs > MAX_SONG_MS) throw new ImportError('tooLong');
  return wav;
}

export function isCutShort({ endsEarly, extension, statedMs }: FileFacts, decodedMs: number) {
  // An m4a or a video that was trimmed still states its old length.
  const statesOwnLength = extension === 'mp3' || extension === 'flac';
  return endsEarly || (statesOwnLength && statedMs - decodedMs >= LEAST_MISSING_MS);
}
