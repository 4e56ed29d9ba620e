import { hearMusic } from './hearMusic';
import { hearStems } from './hearStems';
import { buildMouthTrack } from './mouthTrack';
import { findPhrases } from './phrases';
import { MODEL_RATE } from './resampling';
import { separateVoice, type VoiceOdds } from './separateVoice';
import { toMs } from './series';
import { type Analysis, FRAME_RATE_HZ, MODEL_VERSION } from './types';
import { findSinging } from './voiceGate';
import { createUiBreaks } from '../lib/uiBreaks';
import { stopIfCanceled, type Watch } from '../lib/watch';
import type { Files } from '../services/files';
import type { Models } from '../services/models';
import { openWav, type Wav, writeWav } from '../sound/wav';

export interface AnalysisServices {
  files: Files;
  models: Models;
}

export interface AnalysisProgress {
  stage: 'separating' | 'shaping';
  /** From 0 to 1 within the stage. */
  fraction: number;
}

export interface AnalysisJob {
  /** The song as 16-bit PCM WAV, at any rate and channel count. */
  wavPath: string;
  /** The singer alone, where they were recorded apart. The mouth and the stems then follow this. */
  voicePath?: string | null;
  vocalsPath: string;
  accompanimentPath: string;
  signal?: AbortSignal;
  onProgress?: (progress: AnalysisProgress) => void;
}

const STEM_FORMAT = { sampleRate: MODEL_RATE, channels: 1 };

/** Writes the two stems and returns what the song holds. If it fails or is canceled, no stem is left. */
export async function analyzeSong(services: AnalysisServices, job: AnalysisJob): Promise<Analysis> {
  try {
    return await analyze(services, job);
  } catch (error) {
    await services.files.remove(job.vocalsPath);
    await services.files.remove(job.accompanimentPath);
    throw error;
  }
}

async function analyze(services: AnalysisServices, job: AnalysisJob) {
  const { files, models } = services;
  const song = await openWav(files, job.wavPath);
  const mix = await separate(services, song, job, 0);
  const music = await hearMusic(models, song, mix.stems, job.signal);

  // The stems of a singer who was recorded apart overwrite the mix's, so the music comes first.
  const { stems, odds } = job.voicePath
    ? await separate(services, await openWav(files, job.voicePath), job, 1)
    : mix;
  const { voice, phones } = await hearStems(
    models,
    stems,
    odds.singing,
    watchStage(job, 'shaping'),
  );

  const frameCount = Math.ceil((song.durationMs * FRAME_RATE_HZ) / 1000);
  const shapes = voice.shapes.subarray(0, frameCount);
  const loudness = voice.loudness.subarray(0, frameCount);
  const singing = findSinging(odds.singing.subarray(0, frameCount), voice.singing);
  await letUiRun(job);
  const phrases = findPhrases(singing, { ...voice, several: odds.several });
  await letUiRun(job);
  const mouth = buildMouthTrack({ shapes, loudness, singing, phrases });
  await letUiRun(job);

  return {
    modelVersion: MODEL_VERSION,
    durationMs: song.durationMs,
    mouth,
    phones,
    phrases: phrases.map(({ start, end, voiceCount }) => ({
      startMs: toMs(start),
      endMs: Math.min(toMs(end), song.durationMs),
      voiceCount,
    })),
    ...music,
  };
}

async function separate(services: AnalysisServices, sound: Wav, job: AnalysisJob, pass: number) {
  const watch = watchStage(job, 'separating', pass, job.voicePath ? 2 : 1);
  const odds = await writeStems(services, sound, job, watch);
  const vocals = await openWav(services.files, job.vocalsPath);
  const accompaniment = await openWav(services.files, job.accompanimentPath);
  return { stems: { vocals, accompaniment }, odds };
}

export async function writeStems(
  { files, models }: AnalysisServices,
  song: Wav,
  job: Pick<AnalysisJob, 'vocalsPath' | 'accompanimentPath'>,
  watch: Watch,
) {
  let odds: VoiceOdds = { singing: new Float32Array(0), several: new Float32Array(0) };
  let samplesLeft = Math.ceil((song.frameCount * MODEL_RATE) / song.sampleRate);
  await writeWav(files, job.vocalsPath, STEM_FORMAT, (appendVocals) =>
    writeWav(files, job.accompanimentPath, STEM_FORMAT, async (appendAccompaniment) => {
      const appendStems = async (vocals: Int16Array, accompaniment: Int16Array) => {
        await appendVocals(vocals.subarray(0, samplesLeft));
        await appendAccompaniment(accompaniment.subarray(0, samplesLeft));
        samplesLeft -= vocals.length;
      };
      odds = await separateVoice(models, song, appendStems, watch);
    }),
  );
  return odds;
}

function watchStage(
  { signal, onProgress }: AnalysisJob,
  stage: AnalysisProgress['stage'],
  pass = 0,
  passes = 1,
): Watch {
  return {
    signal,
    onProgress: (done) => onProgress?.({ stage, fraction: (pass + done) / passes }),
  };
}

/** The passes over a 15-minute track would together hold up several frames. */
async function letUiRun({ signal }: AnalysisJob): Promise<void> {
  await createUiBreaks().take();
  stopIfCanceled(signal);
}
