// Renders a song, or several as one night, as the unlocked app does.
import { createHash } from 'node:crypto';
import { accessSync, constants, existsSync, mkdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { readOptions, type RenderOptions } from './render/options';
import { CLIPS, renderSongs } from './render/renderSongs';

/** The exit code that shells expect after Ctrl-C. */
const INTERRUPTED = 130;

/** A render takes minutes, so a path that won't do is refused before it. */
function checkPaths({ songs, lyrics, out }: RenderOptions) {
  const statOf = (path: string) => statSync(path, { throwIfNoEntry: false });
  for (const path of lyrics ? [...songs, lyrics] : songs) {
    if (!statOf(path)?.isFile()) throw new Error(`There is no file at ${path}`);
  }
  if (statOf(out)?.isDirectory()) throw new Error('--out must name a file, not a folder');
  mkdirSync(dirname(out), { recursive: true });
  accessSync(dirname(out), constants.W_OK);
}

async function main() {
  const options = readOptions(process.argv.slice(2));
  checkPaths(options);
  // Named after the video, so that the same command finds what an interrupted one left.
  const name = createHash('sha256').update(options.out).digest('hex').slice(0, 16);
  const root = join(tmpdir(), `pumpkin-render-${name}`);
  mkdirSync(root, { recursive: true, mode: 0o700 });

  process.on('exit', (code) => {
    if (code !== 0 && options.isNight && existsSync(join(root, CLIPS))) {
      console.error(`The same command carries on from here. The clips so far are in ${root}`);
    } else {
      rmSync(root, { recursive: true, force: true });
    }
  });
  // Ctrl-C would otherwise skip the lines above.
  process.on('SIGINT', () => process.exit(INTERRUPTED));
  await renderSongs(options, root);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
