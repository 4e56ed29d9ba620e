import { parseArgs } from 'node:util';

import { z } from 'zod';

import {
  ASPECTS,
  LOOKS,
  MAX_TITLE_LENGTH,
  RESOLUTIONS,
  type VideoStyle,
} from '../../src/show/render';
import { MAX_PUMPKINS, SHARE_MODES } from '../../src/show/show';
import { userPath } from '../node/userPath';

const USAGE =
  'Usage: npm run render -- SONG... --out FILE.mp4 [--pumpkins N] [--mode MODE] ' +
  '[--look porch|graveyard|patch|projector] [--shape landscape|portrait|square] ' +
  '[--title TEXT] [--lyrics FILE] [--resolution 720|1080] [--from SECONDS] [--to SECONDS]';

const flags = z.object({
  out: z.string().min(1),
  pumpkins: z.coerce.number().int().min(1).max(MAX_PUMPKINS).default(1),
  mode: z.enum(SHARE_MODES).default('auto'),
  look: z.enum(LOOKS).exclude(['photo']).optional(),
  shape: z.enum(ASPECTS).default('landscape'),
  title: z.string().trim().max(MAX_TITLE_LENGTH).default(''),
  lyrics: z.string().min(1).optional(),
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
  if (positionals.length === 0) throw new Error(USAGE);
  const songs = positionals.map(userPath);
  const isNight = songs.length > 1;

  const { data, error } = flags.safeParse(values);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `--${path.join()}: ${message}`);
    throw new Error([...problems, USAGE].join('\n'));
  }
  const out = userPath(data.out);
  const lyrics = data.lyrics && userPath(data.lyrics);
  if (data.to <= data.from) throw new Error('--to must be later than --from');
  if ([...songs, lyrics].includes(out)) throw new Error('--out would replace a song or the lyrics');
  if (lyrics && isNight) throw new Error('--lyrics goes with one song');

  const look = data.look ?? (isNight ? 'projector' : 'porch');
  const style: VideoStyle = {
    look,
    aspect: data.shape,
    camera: true,
    title: data.title,
    names: [],
    captions: look !== 'projector',
  };
  return {
    songs,
    isNight,
    out,
    lyrics,
    cast: { pumpkinCount: data.pumpkins, shareMode: data.mode },
    style,
    resolution: data.resolution,
    range: { startMs: Math.round(data.from * 1000), endMs: Math.round(data.to * 1000) },
  };
}
