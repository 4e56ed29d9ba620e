import { useMemo } from 'react';

import type { PorchPumpkins } from '../../show/porch';
import type { Show } from '../../show/show';
import { type Staging, stagingOf } from '../../stage/staging';
import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';

export function usePorchPumpkins(): PorchPumpkins | null {
  return useSingle(useApp().library.porch).pumpkins;
}

export function useStaging({
  pumpkins,
  pumpkinCount,
}: Pick<Show, 'pumpkins' | 'pumpkinCount'>): Staging {
  const porch = usePorchPumpkins();
  return useMemo(
    () => stagingOf({ pumpkins, pumpkinCount }, porch),
    [porch, pumpkinCount, pumpkins],
  );
}
