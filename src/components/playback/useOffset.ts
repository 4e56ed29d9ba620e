import { useEffect } from 'react';

import { offsetFor } from '../../show/settings';
import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';

/** How long the faces wait for the speaker that is in use. */
export function useOffset() {
  const { library, performance, settings } = useApp();
  useEffect(() => performance.speakerName.watch(), [performance]);
  const speakerName = useSingle(performance.speakerName);
  return {
    speakerName,
    offsetMs: offsetFor(useSingle(library.settings), speakerName),
    setOffset: (ms: number) => settings.setOffset(ms, speakerName),
  };
}
