import type { ImportStatus } from './useLyricsImport';
import { describeAnalysis } from '../../components/show/describeAnalysis';
import { useAnalysisStatus } from '../../components/show/useAnalysisStatus';
import { CannotTimeError, LyricsError } from '../../lyrics/LyricsError';
import type { LyricsSource } from '../../lyrics/lyricsFile';
import { ProgressPrompt } from '../../ui/ProgressPrompt';
import { Prompt } from '../../ui/Prompt';

interface Props {
  songId: string;
  status: ImportStatus;
  onTapAlong: (source: LyricsSource) => void;
  onDismiss: () => void;
}

export function TimingPrompt({ songId, status, onTapAlong, onDismiss }: Props) {
  const analysis = describeAnalysis(useAnalysisStatus(songId));
  if (status.state !== 'failed') {
    const { label, done } =
      status.state === 'timing'
        ? { label: 'Listening for them…', done: status.fraction }
        : analysis;
    return (
      <ProgressPrompt
        title="Timing the words"
        message={label}
        progress={done}
        onCancel={onDismiss}
      />
    );
  }

  const { error, source } = status;
  if (error instanceof CannotTimeError) {
    return (
      <Prompt
        title="Couldn't time the words"
        message={`${error.message} You can time them yourself, with a tap as each line starts.`}
        confirm={{ label: 'Tap along', onPress: () => onTapAlong(source) }}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Prompt
      title="Couldn't read these lyrics"
      message={
        error instanceof LyricsError ? error.message : 'Check your free space and try again.'
      }
      dismissLabel="OK"
      onDismiss={onDismiss}
    />
  );
}
