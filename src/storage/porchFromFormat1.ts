import type { Store } from 'tinybase';
import { z } from 'zod';

import { readRecord, writeRecord } from './table';
import { DEFAULT_PUMPKINS } from '../show/characters';
import { type Layout, layoutRecord } from '../show/layout';
import type { PorchPumpkins } from '../show/porch';
import { isSameFace, type Pumpkin, pumpkinRecord } from '../show/pumpkin';

const oldPorch = z.looseObject({ layout: layoutRecord.nullable() });
const oldShow = z.looseObject({
  id: z.string(),
  pumpkins: z.array(pumpkinRecord),
  stageLayout: layoutRecord.nullable(),
  updatedAt: z.number(),
});

function onPorch(pumpkins: Pumpkin[], layout: Layout): PorchPumpkins {
  return { faces: pumpkins.slice(0, layout.placements.length).map(({ face }) => face), layout };
}

function isCarved({ pumpkins }: { pumpkins: Pumpkin[] }): boolean {
  return DEFAULT_PUMPKINS.some(
    ({ face }, index) => !isSameFace(face, pumpkins[index]?.face ?? face),
  );
}

/**
 * In format 1 the porch had places but no carvings, and a show could have an alignment of its own.
 * The porch takes the carvings last worked on. Without one, the fullest alignment becomes the porch.
 */
export function migratePorch(store: Store): void {
  const shows = store
    .getRowIds('shows')
    .flatMap((id) => readRecord(store, 'shows', id, oldShow) ?? [])
    .sort((a, b) => b.updatedAt - a.updatedAt);

  let fullest: PorchPumpkins | null = null;
  for (const { stageLayout, ...show } of shows) {
    if (!stageLayout) continue;
    const oldAlignment = onPorch(show.pumpkins, stageLayout);
    writeRecord(store, 'shows', show.id, { ...show, oldAlignment });
    if (oldAlignment.faces.length > (fullest?.faces.length ?? 0)) fullest = oldAlignment;
  }

  const porch = readRecord(store, 'porch', 'porch', oldPorch);
  const isUnreadable = !porch && store.hasRow('porch', 'porch');
  if (isUnreadable) return;
  const carvings = shows.find(isCarved)?.pumpkins ?? DEFAULT_PUMPKINS;
  const pumpkins = porch?.layout ? onPorch(carvings, porch.layout) : fullest;
  writeRecord(store, 'porch', 'porch', { pumpkins });
}
