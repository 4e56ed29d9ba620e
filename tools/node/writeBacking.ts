import { nodeModels } from './models';
import type { AnalysisJob } from '../../src/analysis/analyzeSong';
import { openSingerFader } from '../../src/karaoke/singerFader';
import type { Files } from '../../src/services/files';
import { copyWav, openWav } from '../../src/sound/wav';

export async function openFaderOf(files: Files, job: AnalysisJob) {
  return openSingerFader(nodeModels, {
    sound: await openWav(files, job.wavPath),
    vocals: await openWav(files, job.vocalsPath),
    accompaniment: await openWav(files, job.accompanimentPath),
  });
}

/** Writes an analyzed song without its singer, as karaoke plays it, and returns the file's bytes. */
export async function writeBacking(files: Files, job: AnalysisJob): Promise<Uint8Array> {
  const path = 'backing.wav';
  const fader = await openFaderOf(files, job);
  await copyWav(files, path, fader.soundAt(0)).finally(fader.release);
  return files.read(path);
}
