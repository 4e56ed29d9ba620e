import { useState } from 'react';

import { EncodingPrompt } from './EncodingPrompt';
import { decodeText, NotUnicodeError } from '../../lyrics/decodeText';
import { LyricsError } from '../../lyrics/LyricsError';
import { loadLyricsFile, readTimedLyrics } from '../../lyrics/lyricsFile';
import { readLrc } from '../../lyrics/readLrc';
import type { Lyrics } from '../../show/direction';
import { Prompt } from '../../ui/Prompt';
import { useApp } from '../app/useApp';

const UNREADABLE = "The file couldn't be opened. Check that it is on this phone, then try again.";

/** Picks and reads an .lrc file. Render `prompt`: it asks for an encoding, or says what went wrong. */
export function useLyricsPicker(onRead: (lyrics: Lyrics) => void) {
  const { files, picker } = useApp().services;
  const [failure, setFailure] = useState<{ error: unknown; sourceName: string }>();
  const dismiss = () => setFailure(undefined);

  function read(sourceName: string, bytes: Uint8Array, encoding?: string) {
    try {
      const text = decodeText(bytes, encoding);
      onRead(
        readTimedLyrics({ name: sourceName, text }) ?? {
          sourceName,
          lines: readLrc(text),
          shiftMs: 0,
        },
      );
      dismiss();
    } catch (error) {
      setFailure({ error, sourceName });
    }
  }

  async function pickAndRead() {
    const picked = await picker.pick('lyrics');
    if (!picked) return;
    const bytes = await loadLyricsFile(files, picked).finally(() => files.remove(picked.path));
    read(picked.name, bytes);
  }

  function pick() {
    pickAndRead().catch((error: unknown) => setFailure({ error, sourceName: '' }));
  }

  if (!failure) return { pick, prompt: null };
  const { error, sourceName } = failure;
  const prompt =
    error instanceof NotUnicodeError ? (
      <EncodingPrompt
        error={error}
        onChoose={(encoding) => read(sourceName, error.bytes, encoding)}
        onDismiss={dismiss}
      />
    ) : (
      <Prompt
        title="Couldn't read these lyrics"
        message={error instanceof LyricsError ? error.message : UNREADABLE}
        dismissLabel="OK"
        onDismiss={dismiss}
      />
    );
  return { pick, prompt };
}
