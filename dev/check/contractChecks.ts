import type { Check } from './runChecks';
import { wait } from './wait';
import type { DeviceServices } from '../../src/services';
import { FRAMES_PER_SECOND } from '../../src/services/video';
import { writeWav } from '../../src/sound/wav';
import { JPEG } from '../../src/stage/skia';
import { pictureFormat } from '../../src/video/format';
import { assetsContract, modelsContract } from '../contracts/bundled';
import { SCRATCH_CACHE } from '../contracts/contract';
import { databaseContract } from '../contracts/database';
import { decoderContract } from '../contracts/decoder';
import { filesContract } from '../contracts/files';
import { audioContract, microphoneContract, soundGraphsContract } from '../contracts/sound';

const CONTRACTS = {
  Files: filesContract,
  Database: databaseContract,
  Assets: assetsContract,
  Models: modelsContract,
  Decoder: decoderContract,
  'Sound graphs': soundGraphsContract,
  Speaker: audioContract,
  Microphone: microphoneContract,
};

/** A real speaker takes a moment to wake. */
const SPEAKER_SLACK_MS = 250;

async function makeBlankSecond({ files, video: { skia, encoder } }: DeviceServices) {
  const format = pictureFormat({ aspect: 'landscape', resolution: 720 });
  const surface = skia.Surface.Make(format.width, format.height);
  if (!surface) throw new Error("Skia couldn't make a surface");
  const jpeg = surface.makeImageSnapshot().encodeToBytes(JPEG, 90);

  const clip = { path: `${SCRATCH_CACHE}/clip.mp4`, frameCount: FRAMES_PER_SECOND };
  const wavPath = `${SCRATCH_CACHE}/silence.wav`;
  const mp4Path = `${SCRATCH_CACHE}/blank.mp4`;
  await encoder.encodeClip(clip.path, format, async (addFrame) => {
    for (let frame = 0; frame < clip.frameCount; frame++) await addFrame(jpeg);
  });
  await writeWav(files, wavPath, { sampleRate: 48_000, channels: 1 }, (append) =>
    append(new Int16Array(48_000)),
  );
  await encoder.join([clip], wavPath, mp4Path);
  return files.read(mp4Path);
}

/** Every contract, on these services and in real time. */
export function contractChecks(services: DeviceServices): Check[] {
  const subject = {
    ...services,
    wait,
    slackMs: SPEAKER_SLACK_MS,
    makeShortVideo: () => makeBlankSecond(services),
  };
  return Object.entries(CONTRACTS).flatMap(([service, contract]) =>
    Object.entries(contract).map(([name, check]) => ({
      name: `${service}: ${name}`,
      run: () => check(subject),
    })),
  );
}
