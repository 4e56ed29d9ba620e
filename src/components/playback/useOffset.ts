import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';

interface Offset {
  offsetMs: number;
  setOffset: (ms: number) => void;
  speakerName?: string;
}

/** How long the faces wait for the sound. */
export function useOffset(): Offset {
  const { library, settings } = useApp();
  return { offsetMs: useSingle(library.settings).offsetMs, setOffset: settings.setOffset };
}
