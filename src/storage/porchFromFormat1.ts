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
  pumpkinCount: z.number(),
  stageLayout: layoutRecord.nullable(),
  updatedAt: z.number(),
});
type OldShow = z.infer<typeof oldShow>;

function onPorch(pumpkins: Pumpkin[], layout: Layout): PorchPumpkins {
  return { faces: pumpkins.slice(0, layout.placements.length).map(({ face }) => face), layout };
}

function isCarved({ pumpkins }: OldShow): boolean {
  return DEFAULT_PUMPKINS.some(
    ({ face }, index) => !isSameFace(face, pumpkins[index]?.face ?? face),
  );
}

function alignmentOf({ pumpkins, stageLayout }: OldShow): PorchPumpkins | undefined {
  return stageLayout ? onPorch(pumpkins, stageLayout) : undefined;
}

function hasOtherFaces({ pumpkins, pumpkinCount }: OldShow, { faces }: PorchPumpkins): boolean {
  return pumpkins.slice(0, pumpkinCount).some(({ face }, index) => {
    const porchFace = faces[index];
    return !porchFace || !isSameFace(face, porchFace);
  });
}

/** The porch layout in the carvings last worked on, or else the fullest of the shows' alignments. */
function porchOf(layout: Layout | null | undefined, latestFirst: OldShow[]): PorchPumpkins | null {
  if (layout) return onPorch(latestFirst.find(isCarved)?.pumpkins ?? DEFAULT_PUMPKINS, layout);
  const alignments = latestFirst.flatMap((show) => alignmentOf(show) ?? []);
  const most = Math.max(...alignments.map(({ faces }) => faces.length));
  return alignments.find(({ faces }) => faces.length === most) ?? null;
}

/** In format 1 the porch had places but no carvings, and a show could have an alignment of its own. */
export function migratePorch(store: Store): void {
  const shows = store
    .getRowIds('shows')
    .flatMap((id) => readRecord(store, 'shows', id, oldShow) ?? [])
    .sort((a, b) => b.updatedAt - a.updatedAt);

  const old = readRecord(store, 'porch', 'porch', oldPorch);
  const isUnreadable = !old && store.hasRow('porch', 'porch');
  const pumpkins = porchOf(old?.layout, shows);
  if (!isUnreadable) writeRecord(store, 'porch', 'porch', { pumpkins });

  for (const show of shows) {
    const ownFaces = pumpkins !== null && hasOtherFaces(show, pumpkins);
    const changes = { ownFaces, oldAlignment: alignmentOf(show), stageLayout: undefined };
    writeRecord(store, 'shows', show.id, { ...show, ...changes });
  }
}
