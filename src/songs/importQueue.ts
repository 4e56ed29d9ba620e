import { describeImportError } from './songErrors';
import { createListeners } from '../lib/listeners';
import { oneAtATime } from '../lib/oneAtATime';
import type { System } from '../services/system';
import type { Show } from '../show/show';

export interface ImportJob {
  /** A job runs even if this is aborted already, so that it can remove its files. */
  signal: AbortSignal;
  /** `done` is of this job alone, from 0 to 1. */
  report(label: string, done: number): void;
}

export interface ImportResult {
  /** A show whose song is now being analyzed. */
  analysis?: { show: Show; isNew: boolean };
  /** For the user to read. */
  message?: { title: string; text: string };
}

export interface ImportProgress {
  name: string;
  label: string;
  /** This job's place among all that were asked for together, from 1. */
  number: number;
  count: number;
  /** Of them all, from 0 to 1. */
  done: number;
}

export type NamedResult = ImportResult & { name: string };

/** The jobs since the queue was last empty. */
function newBatch(system: System) {
  return {
    controller: new AbortController(),
    inTurn: oneAtATime(),
    // A locked phone would suspend the app, and the import with it.
    letSleep: system.keepAwake(),
    names: [] as string[],
    results: [] as NamedResult[],
    step: FIRST_STEP,
  };
}
type Batch = ReturnType<typeof newBatch>;

const FIRST_STEP = { label: 'Opening…', done: 0 };

export const refusalOf = (error: unknown): ImportResult => ({
  message: { title: "Couldn't add this file", text: describeImportError(error) },
});

function progressOf({ names, results, step }: Batch): ImportProgress {
  return {
    name: names[results.length] ?? '',
    label: step.label,
    number: results.length + 1,
    count: names.length,
    done: (results.length + step.done) / names.length,
  };
}

/** Runs imports one at a time, and hands their results to `onEnd` together. */
export function createImportQueue(
  system: System,
  onEnd: (results: NamedResult[], canceled: boolean) => void,
) {
  const { notify, subscribe } = createListeners();
  let current: Batch | null = null;
  let progress: ImportProgress | null = null;

  function publish() {
    progress = current && progressOf(current);
    notify();
  }

  function end(batch: Batch) {
    current = null;
    batch.letSleep();
    publish();
    onEnd(batch.results, batch.controller.signal.aborted);
  }

  async function run(batch: Batch, name: string, work: (job: ImportJob) => Promise<ImportResult>) {
    const { signal } = batch.controller;
    function report(label: string, done: number) {
      batch.step = { label, done };
      publish();
    }
    const result = await work({ signal, report }).catch(refusalOf);
    if (signal.aborted) return;
    batch.results.push({ name, ...result });
    if (batch.results.length === batch.names.length) end(batch);
    else report(FIRST_STEP.label, FIRST_STEP.done);
  }

  return {
    add(name: string, work: (job: ImportJob) => Promise<ImportResult>): void {
      const batch = (current ??= newBatch(system));
      batch.names.push(name);
      publish();
      void batch.inTurn(() => run(batch, name, work));
    },

    /** Ends at once. A native copy or decode can't be stopped: it runs out, and is thrown away. */
    cancel(): void {
      if (!current) return;
      current.controller.abort();
      end(current);
    },

    /** Null while nothing is being imported. */
    progress: () => progress,
    subscribe,
  };
}
