import type { Services } from '../../src/services';
import { SCRATCH, SCRATCH_CACHE } from '../contracts/contract';

export interface Check {
  name: string;
  /** Rejects if the check fails. It may give a figure for the report. */
  run(): Promise<string | void>;
}

export interface Result {
  name: string;
  passed: boolean;
  ms: number;
  /** Its figure, or why it failed. */
  detail: string;
}

/** The database is a scratch one, and never the library's. */
type Storage = Pick<Services, 'database' | 'files'>;

async function emptyScratch({ database, files }: Storage) {
  await files.remove(SCRATCH);
  await files.remove(SCRATCH_CACHE);
  if (!(await database.isEmpty())) await database.setAside();
  for (const kept of await database.listKept()) await kept.remove();
}

async function resultOf({ name, run }: Check): Promise<Result> {
  const startMs = Date.now();
  const outcome = await run().then(
    (figure) => ({ passed: true, detail: figure ?? '' }),
    (error: unknown) => ({ passed: false, detail: String(error) }),
  );
  return { ...outcome, name, ms: Date.now() - startMs };
}

/** Runs every check on empty scratch storage, and leaves that empty. */
export async function runChecks(
  storage: Storage,
  checks: Check[],
  onResult: (result: Result) => void,
): Promise<void> {
  // If emptying fails, so do the storage's own checks, and the rest are still worth running.
  const empty = () => emptyScratch(storage).catch(console.warn);
  for (const check of checks) {
    await empty();
    onResult(await resultOf(check));
  }
  await empty();
}
