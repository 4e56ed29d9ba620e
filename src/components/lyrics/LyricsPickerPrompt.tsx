import { EncodingPrompt } from './EncodingPrompt';
import type { LyricsPicker } from './useLyricsPicker';
import { NotUnicodeError } from '../../lyrics/decodeText';
import { LyricsError } from '../../lyrics/LyricsError';
import { Prompt } from '../../ui/Prompt';

const UNREADABLE = "The file couldn't be opened. Check that it is on this phone, then try again.";

/** Asks for a picked file's encoding, or says what is wrong with it. */
export function LyricsPickerPrompt({ picker: { failure, dismiss } }: { picker: LyricsPicker }) {
  if (!failure) return null;
  const { error, retry } = failure;
  if (error instanceof NotUnicodeError && retry) {
    return <EncodingPrompt error={error} onChoose={retry} onDismiss={dismiss} />;
  }
  return (
    <Prompt
      title="Couldn't read these lyrics"
      message={error instanceof LyricsError ? error.message : UNREADABLE}
      dismissLabel="OK"
      onDismiss={dismiss}
    />
  );
}
