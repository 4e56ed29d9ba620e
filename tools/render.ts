// Renders a song as the app does, unlocked and in landscape.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';

import { analyzeSong } from '../src/analysis/analyzeSong';
import { scoreFor } from '../src/choreography/scoreFor';
import { decodeSong } from '../src/library/decodeSong';
import { DEFAULT_PUMPKINS } from '../src/library/defaultPumpkins';
import { DEFAULT_SETTINGS } from '../src/library/records/settings';
import { openCamera } from '../src/video/camera';
import { pictureFormat } from '../src/video/format';
import { makeVideo } from '../src/video/makeVideo';
import { createNodeDecoder } from './node/decoder';
import { createNodeEncoder } from './node/encoder';
import { createNodeFiles } from './node/files';
import { nodeModels } from './node/models';
import { nonstop } from './node/nonstop';
import { premultiplySurfaces } from './node/premultiplySurfaces';
import { loadSkia } from './node/skia';
import { readOptions, type RenderOptions } from './render/options';

const STEMS = { vocalsPath: 'vocals.wav', accompanimentPath: 'accompaniment.wav' };
const WAV = 'decoded.wav';
const VIDEO = 'video.mp4';

function showProgress(fraction: number) {
  if (process.stderr.isTTY) process.stderr.write(`${Math.floor(fraction * 100)}%\r`);
}

/** Works in the folder `root`, which stands for app storage. */
async function render(options: RenderOptions, root: string) {
  const files = createNodeFiles(root);
  const source = `source${extname(options.song)}`;
  await cp(options.song, join(root, source), { dereference: true });
  const song = await decodeSong({ files, decoder: createNodeDecoder(root) }, source, WAV);

  const range = { startMs: options.startMs, endMs: Math.min(options.endMs, song.durationMs) };
  if (range.startMs >= range.endMs)
    throw new Error(`The song ends at ${song.durationMs / 1000} s, before --from`);

  const analysis = await analyzeSong({ files, models: nodeModels }, { wavPath: WAV, ...STEMS });
  const show = { ...options.cast, pumpkins: DEFAULT_PUMPKINS, stageLayout: null };
  const score = scoreFor({ show, analysis, eyes: DEFAULT_SETTINGS });
  const picture = {
    look: options.look,
    resolution: options.resolution,
    shape: 'landscape',
  } as const;
  const format = pictureFormat(picture);

  const skia = await loadSkia();
  premultiplySurfaces(CanvasKit);
  const camera = openCamera(
    skia,
    { ...picture, show, score, porchLayout: null, watermarkFont: null },
    format,
  );
  await makeVideo(files, createNodeEncoder(root), {
    camera,
    song,
    range,
    format,
    path: VIDEO,
    pacer: nonstop,
    onProgress: showProgress,
  });
  await cp(join(root, VIDEO), options.out);
  console.log(
    `${options.out}: ${format.width} by ${format.height}, ${(range.endMs - range.startMs) / 1000} s`,
  );
}

async function main() {
  const options = readOptions(process.argv.slice(2));
  const root = await mkdtemp(join(tmpdir(), 'pumpkin-render-'));
  try {
    await render(options, root);
  } finally {
    await rm(root, { recursive: true, force: true });
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
