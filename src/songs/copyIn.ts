import type { ImportJob } from './importQueue';
import { ImportError } from './songErrors';
import { requireFreeBytes } from './space';
import { formatBytes } from '../lib/formatBytes';
import { stopIfCanceled } from '../lib/watch';
import type { Files } from '../services/files';
import type { IncomingFile, PickedFile } from '../services/picker';

/** The share of an import's progress that copying takes. */
export const COPIED = 0.5;

/** The system's copy reports nothing, so the file is watched as it grows. */
const WATCH_EVERY_MS = 250;

/** Copies a file into app storage, if it fits. */
export async function copyIn(
  files: Files,
  file: IncomingFile,
  job: ImportJob,
): Promise<PickedFile> {
  const { name, path, sizeBytes } = file;
  stopIfCanceled(job.signal);
  const copiedBytes = async () => (await files.sizeOf(path)) ?? 0;
  await requireFreeBytes(files, Math.max(0, (sizeBytes ?? 0) - (await copiedBytes())));

  async function report() {
    const bytes = await copiedBytes();
    const fraction = sizeBytes ? Math.min(1, bytes / sizeBytes) : 0;
    if (bytes > 0) job.report(`Copied ${formatBytes(bytes)}…`, COPIED * fraction);
  }
  const watch = setInterval(() => void report(), WATCH_EVERY_MS);
  job.signal.addEventListener('abort', () => clearInterval(watch));
  try {
    await file.copy();
  } catch (cause) {
    await requireFreeBytes(files, 0);
    throw new ImportError('unreachable', { cause });
  } finally {
    clearInterval(watch);
  }
  stopIfCanceled(job.signal);
  return { name, path, sizeBytes: await copiedBytes() };
}
