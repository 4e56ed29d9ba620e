import { useMemo } from 'react';

import type { Analysis } from '../../analysis/types';
import { castSong, type Cue } from '../../choreography/casting';
import type { Show } from '../../show/show';
import { useApp } from '../app/useApp';
import { useRecord } from '../app/useStored';

/** Who sings when in a show, by its sharing mode and the user's directions. */
export function useCues({ id, shareMode, pumpkinCount }: Show, { phrases }: Analysis): Cue[] {
  const direction = useRecord(useApp().library.directions, id);
  return useMemo(
    () => castSong({ phrases, shareMode, pumpkinCount, direction }),
    [phrases, shareMode, pumpkinCount, direction],
  );
}
