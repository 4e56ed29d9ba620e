import { useMemo } from 'react';

import type { PorchPumpkins } from '../../show/porch';
import type { Show } from '../../show/show';
import { type Staging, stagingOf } from '../../stage/staging';
import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';

export function usePorchPumpkins(): PorchPumpkins | null {
  return useSingle(useApp().library.porch).pumpkins;
}

/** The porch, if this cast has its pumpkins away from the projector too. */
export function usePorchFor({ ownFaces }: Pick<Show, 'ownFaces'>): PorchPumpkins | null {
  const porch = usePorchPumpkins();
  return ownFaces ? null : porch;
}

export function useStaging(cast: Pick<Show, 'pumpkins' | 'pumpkinCount' | 'ownFaces'>): Staging {
  const { pumpkins, pumpkinCount } = cast;
  const porch = usePorchFor(cast);
  return useMemo(
    () => stagingOf({ pumpkins, pumpkinCount }, porch),
    [porch, pumpkinCount, pumpkins],
  );
}
