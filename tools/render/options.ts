import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LOOKS, RESOLUTIONS } from '../../src/show/render';
import { MAX_PUMPKINS, SHARE_MODES } from '../../src/show/show';
import { userPath } from '../node/userPath';

const USAGE =
  'Usage: npm run render -- SONG --out FILE.mp4 [--pumpkins N] [--mode MODE] ' +
  '[--look projector|porch] [--resolution 720|1080] [--from SECONDS] [--to SECONDS]';

const flags = z.object({
  out: z.string().min(1),
  pumpkins: z.coerce.number().int().min(1).max(MAX_PUMPKINS).default(1),
  mode: z.enum(SHARE_MODES).default('auto'),
  look: z.enum(LOOKS).default('porch'),
  resolution: z.coerce.number().pipe(z.literal(RESOLUTIONS)).default(720),
  from: z.coerce.number().min(0).default(0),
  to: z.coerce.number().default(Infinity),
});

export type RenderOptions = ReturnType<typeof readOptions>;

export function readOptions(args: string[]) {
  const options = Object.fromEntries(
    Object.keys(flags.shape).map((name) => [name, { type: 'string' } as const]),
  );
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [song, ...others] = positionals;
  if (!song || others.length > 0) throw new Error(USAGE);

  const { data, error } = flags.safeParse(values);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `--${path.join()}: ${message}`);
    throw new Error([...problems, USAGE].join('\n'));
  }
  if (data.to <= data.from) throw new Error('--to must be later than --from');
  if (userPath(song) === userPath(data.out)) throw new Error('--out would replace the song');

  return {
    song: userPath(song),
    out: userPath(data.out),
    cast: { pumpkinCount: data.pumpkins, shareMode: data.mode },
    look: data.look,
    resolution: data.resolution,
    startMs: Math.round(data.from * 1000),
    endMs: Math.round(data.to * 1000),
  };
}
