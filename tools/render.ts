// Renders a song as the app does, unlocked and in landscape.
import { accessSync, constants, mkdirSync, rmSync, statSync } from 'node:fs';
import { cp, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, extname, join } from 'node:path';

import { createNodeDecoder } from './node/decoder';
import { createNodeEncoder } from './node/encoder';
import { createNodeFiles } from './node/files';
import { nodeModels } from './node/models';
import { unpaced } from './node/unpaced';
import { readOptions, type RenderOptions } from './render/options';
import { openParallelFrameDrawer } from './render/parallelFrameDrawer';
import { analyzeSong } from '../src/analysis/analyzeSong';
import { scoreFor } from '../src/choreography/scoreFor';
import { DEFAULT_PUMPKINS } from '../src/show/characters';
import { DEFAULT_SETTINGS } from '../src/show/settings';
import { decodeSong } from '../src/songs/decodeSong';
import { framesIn, pictureFormat, timeOfFrame } from '../src/video/format';
import type { Subject } from '../src/video/frameDrawer';
import { makeVideo } from '../src/video/makeVideo';

const STEMS = { vocalsPath: 'vocals.wav', accompanimentPath: 'accompaniment.wav' };
const WAV = 'decoded.wav';
const VIDEO = 'video.mp4';

/** The exit code that shells expect after Ctrl-C. */
const INTERRUPTED = 130;

function onProgress(fraction: number) {
  if (process.stderr.isTTY) process.stderr.write(`${Math.floor(fraction * 100)}%\r`);
}

/** A render takes minutes, so a path that won't do is refused before it. */
function checkPaths({ song, out }: RenderOptions) {
  const statOf = (path: string) => statSync(path, { throwIfNoEntry: false });
  if (!statOf(song)?.isFile()) throw new Error(`There is no file at ${song}`);
  if (statOf(out)?.isDirectory()) throw new Error('--out must name a file, not a folder');
  mkdirSync(dirname(out), { recursive: true });
  accessSync(dirname(out), constants.W_OK);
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
  const show = { ...options.cast, pumpkins: DEFAULT_PUMPKINS };
  const { score } = scoreFor({ show, analysis, eyes: DEFAULT_SETTINGS });
  const { look, resolution } = options;
  const aspect = 'landscape';
  const format = pictureFormat({ aspect, resolution });
  const timesMs = Array.from({ length: framesIn(range) }, (_, frame) => timeOfFrame(range, frame));

  const subject: Subject = { show, score, look, aspect, porchPumpkins: null, watermarkFont: null };
  const drawer = openParallelFrameDrawer(subject, format, timesMs);
  try {
    const order = { drawer, song, range, format, path: VIDEO, pacer: unpaced, onProgress };
    await makeVideo(files, createNodeEncoder(root), order);
  } finally {
    drawer.dispose();
  }
  await cp(join(root, VIDEO), options.out);
  console.log(
    `${options.out}: ${format.width} by ${format.height}, ${(range.endMs - range.startMs) / 1000} s`,
  );
}

async function main() {
  const options = readOptions(process.argv.slice(2));
  checkPaths(options);
  const root = await mkdtemp(join(tmpdir(), 'pumpkin-render-'));
  process.on('exit', () => rmSync(root, { recursive: true, force: true }));
  // Ctrl-C would otherwise skip the line above, and leave gigabytes behind.
  process.on('SIGINT', () => process.exit(INTERRUPTED));
  await render(options, root);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
