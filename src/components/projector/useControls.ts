import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

const SHOWN_FOR_MS = 3000;

type Cause = 'arrival' | 'tap' | 'screenReader';

/**
 * Controls hide three seconds after the last tap. Someone who has just arrived at a silent stage,
 * is reading the help or uses a screen reader gets as long as they need.
 */
export function useControls(playing: boolean, reading: boolean) {
  // An object, so that each tap is new and restarts the wait.
  const [shown, setShown] = useState<{ cause: Cause }>();
  const show = useCallback((cause: Cause) => setShown({ cause }), []);
  const stays =
    reading || shown?.cause === 'screenReader' || (shown?.cause === 'arrival' && !playing);

  useFocusEffect(useCallback(() => show('arrival'), [show]));

  useEffect(() => {
    if (!shown || stays) return;
    const timer = setTimeout(() => setShown(undefined), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown, stays]);

  return {
    visible: shown !== undefined,
    toggle: (cause: Cause) => (shown ? setShown(undefined) : show(cause)),
    prolong: () => show(shown?.cause === 'screenReader' ? 'screenReader' : 'tap'),
  };
}
