import { resolve } from 'node:path';

import { createNodeDecoder } from './decoder';
import { createNodeFiles } from './files';
import { nodeModels } from './models';
import { withTempFolder } from './withTempFolder';
import { writeBacking } from './writeBacking';
import { type AnalysisJob, analyzeSong } from '../../src/analysis/analyzeSong';
import type { Files } from '../../src/services/files';

const JOB: AnalysisJob = {
  wavPath: 'song.wav',
  vocalsPath: 'vocals.wav',
  accompanimentPath: 'accompaniment.wav',
};

/** Decodes any audio file into app storage of its own, which lasts as long as `work` does. */
export async function withDecoded<Result>(
  path: string,
  work: (files: Files, job: AnalysisJob) => Promise<Result>,
): Promise<Result> {
  return withTempFolder(async (root) => {
    await createNodeDecoder(root).decodeToWav(resolve(path), JOB.wavPath);
    return await work(createNodeFiles(root), JOB);
  });
}

export function analyzeFile(path: string, { withBacking = false } = {}) {
  return withDecoded(path, async (files, job) => ({
    analysis: await analyzeSong({ files, models: nodeModels }, job),
    vocalsWav: await files.read(job.vocalsPath),
    backingWav: withBacking ? await writeBacking(files, job) : undefined,
  }));
}
