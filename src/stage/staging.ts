import { lineUp } from './layout';
import type { PorchPumpkins } from '../show/porch';
import type { Show } from '../show/show';

/** The pumpkins to draw, and who has a part. */
export interface Staging extends PorchPumpkins {
  /** The first this many share the song, and the rest listen. */
  partCount: number;
}

/** The whole porch if there is one, or else the show's own pumpkins in a line-up. */
export function stagingOf(
  { pumpkins, pumpkinCount }: Pick<Show, 'pumpkins' | 'pumpkinCount'>,
  porch: PorchPumpkins | null,
): Staging {
  const { faces, layout } = porch ?? {
    faces: pumpkins.slice(0, pumpkinCount).map(({ face }) => face),
    layout: lineUp(pumpkins, pumpkinCount),
  };
  return { faces, layout, partCount: Math.min(pumpkinCount, faces.length) };
}
