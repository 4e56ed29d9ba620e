import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { LiveCast } from './useLiveCast';
import { recordingOf } from '../../karaoke/mix/recordingOf';
import type { SingAlong } from '../../karaoke/singAlong';
import type { Take } from '../../karaoke/take';
import type { Navigation } from '../../screens/routes';
import { editShow } from '../../show/editShow';
import { describeImportError } from '../../songs/songErrors';
import { useNotify } from '../../ui/Notices';
import { ProgressLine } from '../../ui/ProgressLine';
import { Prompt } from '../../ui/Prompt';
import { useApp } from '../app/useApp';
import { useRecord } from '../app/useStored';

/** A phone's usual delay out to wired headphones and back in. The audio library reports none. */
const ROUND_TRIP_MS = 40;

interface NewShow {
  title: string;
  cast: LiveCast;
  then?: 'Render';
}

/** Makes a show of the recording, which is the only way that it reaches the disk. Render `prompt`. */
export function useSaveTake({ take, backing }: SingAlong) {
  const { services, library, songs } = useApp();
  const navigation = useNavigation<Navigation>();
  const notify = useNotify();
  const [job, setJob] = useState<AbortController>();
  const [progress, onProgress] = useState(0);
  const [saved, setSaved] = useState<{ take: Take; recordedMs: number; songId: string }>();
  useEffect(() => () => job?.abort(), [job]);

  // The song made from the take as it now is. Canceling its analysis deletes it, but not the take.
  const isCurrent = saved?.take === take && saved.recordedMs === take.recordedMs();
  const song = useRecord(library.songs, isCurrent ? saved.songId : '');

  async function save({ title, cast, then }: NewShow) {
    if (song) return navigation.navigate('Analysis', { songId: song.id, then });
    const controller = new AbortController();
    const { signal } = controller;
    const letSleep = services.system.keepAwake();
    onProgress(0);
    setJob(controller);
    try {
      const delayMs = backing ? ROUND_TRIP_MS + Math.max(0, library.settings.get().offsetMs) : 0;
      const mix = { voice: take.toSound(delayMs), backing, signal, onProgress };
      const { songId } = await songs.importRecording({ title, ...recordingOf(services, mix) });
      const show = library.shows.all().find((each) => each.songId === songId);
      if (show) editShow(library, show.id, cast);
      setSaved({ take, recordedMs: take.recordedMs(), songId });
      navigation.navigate('Analysis', { songId, then });
    } catch (error) {
      if (!signal.aborted) notify(describeImportError(error));
    } finally {
      letSleep();
      setJob(undefined);
    }
  }

  const prompt = job && (
    <Prompt title="Saving your recording…" onDismiss={() => job.abort()}>
      <ProgressLine label="Saving" progress={progress} />
    </Prompt>
  );
  return { save: (show: NewShow) => void save(show), song, prompt };
}
