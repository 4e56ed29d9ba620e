import { useMemo } from 'react';

import type { EyeSettings } from '../../choreography/eyes';
import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';

/** The eye settings, as an object that other settings don't change. */
export function useEyes(): EyeSettings {
  const { blink, glance, followSinger } = useSingle(useApp().library.settings);
  return useMemo(() => ({ blink, glance, followSinger }), [blink, glance, followSinger]);
}
