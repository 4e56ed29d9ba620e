import { z } from 'zod';

import { playlistRecord } from '../show/playlist';
import { porchPumpkinsRecord } from '../show/porch';
import { MAX_PUMPKINS } from '../show/show';
import { FORMAT } from '../storage/library';

export const MANIFEST_NAME = 'singing-pumpkins.json';
export const SHOWS_FOLDER = 'shows';

export const manifestSchema = z.object({
  /** The library's own, since the records are. Raising it takes a migration in `readBackup` too. */
  format: z.literal(FORMAT),
  porch: porchPumpkinsRecord.refine(({ faces }) => faces.length <= MAX_PUMPKINS).nullable(),
  playlist: playlistRecord.nullable(),
  /** Every other entry, so that a missing one is noticed and a stray one ignored. */
  entries: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;
