import { useMemo } from 'react';

import type { Analysis } from '../../../analysis/types';
import type { Score } from '../../../choreography/score';
import { scoreFor } from '../../../choreography/scoreFor';
import type { Show } from '../../../library/records/show';
import { useApp } from '../useApp';
import { useEyes } from './useEyes';
import { useRecord } from '../useStored';

/** The show's score, built again only when something that it depends on changes. */
export function useScore({ id, pumpkinCount, shareMode }: Show, analysis: Analysis): Score {
  const direction = useRecord(useApp().library.directions, id);
  const eyes = useEyes();
  return useMemo(
    () => scoreFor({ show: { pumpkinCount, shareMode }, analysis, direction, eyes }),
    [pumpkinCount, shareMode, analysis, direction, eyes],
  );
}
