import { useMemo } from 'react';

import { useEyes } from './useEyes';
import type { Analysis } from '../../analysis/types';
import type { Score } from '../../choreography/score';
import { scoreFor } from '../../choreography/scoreFor';
import type { Show } from '../../show/show';
import { useApp } from '../app/useApp';
import { useRecord } from '../app/useStored';

/** The show's score, built again only when something that it depends on changes. */
export function useScore({ id, pumpkinCount, shareMode }: Show, analysis: Analysis): Score {
  const direction = useRecord(useApp().library.directions, id);
  const eyes = useEyes();
  return useMemo(
    () => scoreFor({ show: { pumpkinCount, shareMode }, analysis, direction, eyes }),
    [pumpkinCount, shareMode, analysis, direction, eyes],
  );
}
