import { useEffect, useRef, useState } from 'react';

import { useApp } from '../../components/app/useApp';
import { EncodingPrompt } from '../../components/lyrics/EncodingPrompt';
import { type Backing, loadBacking, type MidiFile, readMidiBacking } from '../../karaoke/backing';
import { MidiError } from '../../karaoke/midi/MidiError';
import { NotUnicodeError } from '../../lyrics/decodeText';
import { describeImportError } from '../../songs/songErrors';
import { Prompt } from '../../ui/Prompt';

/** Picks and reads a backing track. Render `prompt`: it asks for an encoding, or names a problem. */
export function useBackingPicker(onRead: (backing: Backing) => void) {
  const { services } = useApp();
  const [loading, setLoading] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; file?: MidiFile }>();
  const dismiss = () => setFailure(undefined);

  // A long song takes seconds to decode, and the user may leave meanwhile.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function readMidi(file: MidiFile, encoding?: string) {
    try {
      onRead(await readMidiBacking(file, encoding));
      dismiss();
    } catch (error) {
      setFailure({ error, file });
    }
  }

  async function pickAndRead() {
    const picked = await services.picker.pick('backing');
    if (!picked) return;
    const loaded = await loadBacking(services, picked);
    if (loaded.kind === 'midiFile') await readMidi(loaded);
    else if (isMounted.current) onRead(loaded);
    else await services.files.remove(loaded.path);
  }

  function pick() {
    setLoading(true);
    pickAndRead()
      .catch((error: unknown) => setFailure({ error }))
      .finally(() => setLoading(false));
  }

  if (!failure) return { pick, loading, prompt: null };
  const { error, file } = failure;
  const prompt =
    error instanceof NotUnicodeError && file ? (
      <EncodingPrompt
        error={error}
        onChoose={(encoding) => void readMidi(file, encoding)}
        onDismiss={dismiss}
      />
    ) : (
      <Prompt
        title="Couldn't use this file"
        message={error instanceof MidiError ? error.message : describeImportError(error)}
        dismissLabel="OK"
        onDismiss={dismiss}
      />
    );
  return { pick, loading, prompt };
}
