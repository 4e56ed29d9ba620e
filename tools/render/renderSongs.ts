import { cp, stat } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';

import { fontsFor } from './fonts';
import type { RenderOptions } from './options';
import { openParallelFrameDrawer } from './parallelFrameDrawer';
import { analyzeSong } from '../../src/analysis/analyzeSong';
import { createJokeReader } from '../../src/jokes/jokes';
import { lengthOf } from '../../src/playback/night/plan';
import { emptyDirection } from '../../src/show/direction';
import { newShow } from '../../src/show/newShow';
import { EMPTY_PLAYLIST } from '../../src/show/playlist';
import { DEFAULT_SETTINGS } from '../../src/show/settings';
import type { Song } from '../../src/show/song';
import { decodeSong } from '../../src/songs/decodeSong';
import { openSteps } from '../../src/video/film';
import { framesIn, pictureFormat } from '../../src/video/format';
import { makeVideo } from '../../src/video/makeVideo';
import { nightSteps, showStep } from '../../src/video/steps';
import { nodeAssets } from '../node/assets';
import { createNodeDecoder } from '../node/decoder';
import { createNodeEncoder } from '../node/encoder';
import { createNodeFiles } from '../node/files';
import { lyricsFromFile } from '../node/lyricsFromFile';
import { nodeModels } from '../node/models';
import { loadSkia } from '../node/skia';
import { offlineSoundGraphs } from '../node/soundGraphs';
import { unpaced } from '../node/unpaced';

const STEMS = { vocalsPath: 'vocals.wav', accompanimentPath: 'accompaniment.wav' };
const VIDEO = 'video.mp4';
export const CLIPS = 'clips';

async function openServices(root: string) {
  return {
    root,
    assets: nodeAssets,
    decoder: createNodeDecoder(root),
    files: createNodeFiles(root),
    models: nodeModels,
    soundGraphs: offlineSoundGraphs,
    video: { skia: await loadSkia(), encoder: createNodeEncoder(root) },
  };
}
type NodeServices = Awaited<ReturnType<typeof openServices>>;

/** What the app would have in its library after importing the file at `path`. */
async function importSong(
  services: NodeServices,
  options: RenderOptions,
  path: string,
  id: string,
) {
  const { range, cast } = options;
  const localPath = `${id}${extname(path)}`;
  const wavPath = `${id}.decoded.wav`;
  await cp(path, join(services.root, localPath), { dereference: true });
  const sound = await decodeSong(services, localPath, wavPath);
  const { durationMs } = sound;
  if (range.startMs >= durationMs)
    throw new Error(`${basename(path)} ends at ${durationMs / 1000} s, before --from`);

  const analysis = await analyzeSong(services, { wavPath, ...STEMS });
  const { modelVersion, loudnessLufs } = analysis;
  const song: Song = {
    id,
    title: basename(path),
    localPath,
    voicePath: null,
    durationMs,
    analysisState: 'ready',
    modelVersion,
    loudnessLufs,
  };
  const lyrics = options.lyrics ? await lyricsFromFile(options.lyrics, analysis) : null;
  const direction = { ...emptyDirection(id), lyrics };
  const changedAt = (await stat(path)).mtimeMs;
  return {
    song,
    show: { ...newShow(id, song, cast), range },
    sound,
    analysis,
    direction,
    changedAt,
  };
}

function onProgress(fraction: number) {
  if (process.stderr.isTTY) process.stderr.write(`${Math.floor(fraction * 100)}%\r`);
}

/** Works in the folder `root`, which stands for app storage. */
export async function renderSongs(options: RenderOptions, root: string): Promise<void> {
  const { style, range, resolution } = options;
  const services = await openServices(root);
  const imports: Awaited<ReturnType<typeof importSong>>[] = [];
  for (const path of options.songs) {
    imports.push(await importSong(services, options, path, `song-${imports.length}`));
  }

  const shows = imports.map(({ show }) => show);
  const playlist = { ...EMPTY_PLAYLIST, showIds: shows.map(({ id }) => id) };
  const steps = options.isNight
    ? nightSteps({ playlist, shows, songs: imports.map(({ song }) => song) })
    : imports.map(({ show, song }) => showStep(show, song.durationMs, range));
  const { segments, sounds } = await openSteps(steps, style, {
    async openSong({ id }) {
      const imported = imports.find(({ show }) => show.id === id);
      if (!imported) throw new Error(`There is no show ${id}`);
      return imported;
    },
    jokes: createJokeReader(services),
    porchPumpkins: null,
    eyes: DEFAULT_SETTINGS,
  });

  const captions = segments.flatMap(({ scene }) => scene.lines.map(({ text }) => text));
  const fonts = fontsFor(services.video.skia, style.title + captions.join(''));
  const film = { segments, files: { fonts, photo: null }, delayMs: 0, watermark: false };
  const format = pictureFormat({ aspect: style.aspect, resolution });
  const frameCount = framesIn({ startMs: 0, endMs: lengthOf(steps) });
  console.log(`${options.out}: ${format.width} by ${format.height}, ${lengthOf(steps) / 1000} s`);

  const drawer = openParallelFrameDrawer(film, format, frameCount);
  try {
    await makeVideo(services, {
      drawer,
      frameCount,
      sounds,
      format,
      path: VIDEO,
      folder: CLIPS,
      recipe: [
        options,
        imports.map(({ song, direction, changedAt }) => [song, direction, changedAt]),
      ],
      pacer: unpaced,
      onProgress,
    });
  } finally {
    drawer.dispose();
  }
  await cp(join(root, VIDEO), options.out);
}
