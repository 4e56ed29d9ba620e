import { useState } from 'react';

import { decodeText } from '../../lyrics/decodeText';
import { loadLyricsFile, type LyricsSource } from '../../lyrics/lyricsFile';
import { useApp } from '../app/useApp';

interface Failure {
  error: unknown;
  /** Reads the same file again in this encoding. */
  retry?: (encoding: string) => void;
}

export type LyricsPicker = ReturnType<typeof useLyricsPicker>;

/** Picks a lyrics file and reads its text. `<LyricsPickerPrompt>` shows what it or `onPicked` throws. */
export function useLyricsPicker(onPicked: (source: LyricsSource) => void) {
  const { files, picker } = useApp().services;
  const [failure, setFailure] = useState<Failure | null>(null);
  const dismiss = () => setFailure(null);

  function read(name: string, bytes: Uint8Array, encoding?: string) {
    try {
      onPicked({ name, text: decodeText(bytes, encoding) });
      dismiss();
    } catch (error) {
      setFailure({ error, retry: (chosen) => read(name, bytes, chosen) });
    }
  }

  async function pickAndRead() {
    const picked = await picker.pickLyrics();
    if (!picked) return;
    const bytes = await loadLyricsFile(files, picked).finally(() => files.remove(picked.path));
    read(picked.name, bytes);
  }

  function pick() {
    pickAndRead().catch((error: unknown) => setFailure({ error }));
  }

  return { pick, failure, dismiss };
}
