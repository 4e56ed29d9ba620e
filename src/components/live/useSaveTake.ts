import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { recordingOf } from '../../karaoke/mix/recordingOf';
import type { SingAlong } from '../../karaoke/singAlong';
import type { Take } from '../../karaoke/take';
import type { Navigation } from '../../screens/routes';
import type { Cast } from '../../show/newShow';
import type { Show } from '../../show/show';
import { describeImportError } from '../../songs/songErrors';
import { useNotify } from '../../ui/Notices';
import { useApp } from '../app/useApp';
import { useRecords } from '../app/useStored';

/** A phone's usual delay out to wired headphones and back in. The audio library reports none. */
const ROUND_TRIP_MS = 40;

interface NewShow {
  title: string;
  cast: Cast;
  then?: 'Render';
}

/** Makes a show of the recording, which is the only way that it reaches the disk. */
export function useSaveTake({ take, backing }: SingAlong) {
  const { services, library, songs, analyses } = useApp();
  const navigation = useNavigation<Navigation>();
  const notify = useNotify();
  const [job, setJob] = useState<AbortController>();
  const [progress, onProgress] = useState(0);
  const [saved, setSaved] = useState<{ take: Take; recordedMs: number; show: Show }>();
  useEffect(() => () => job?.abort(), [job]);

  // The song made from the take as it now is. Canceling its analysis deletes it, but not the take.
  const isCurrent = saved?.take === take && saved.recordedMs === take.recordedMs();
  const song = useRecords(library.songs).find(({ id }) => isCurrent && id === saved.show.songId);

  function open(show: Show, params: { isNew?: boolean; then?: 'Render' }) {
    if (song?.analysisState !== 'ready') void analyses.analyze(show.songId);
    navigation.navigate('Analysis', { showId: show.id, ...params });
  }

  async function save({ title, cast, then }: NewShow) {
    if (saved && song) return open(saved.show, { then });
    const controller = new AbortController();
    const { signal } = controller;
    const letSleep = services.system.keepAwake();
    onProgress(0);
    setJob(controller);
    try {
      const delayMs = backing ? ROUND_TRIP_MS + Math.max(0, library.settings.get().offsetMs) : 0;
      const mix = { voice: take.toSound(delayMs), backing, signal, onProgress };
      const show = await songs.importRecording({ title, cast, ...recordingOf(services, mix) });
      setSaved({ take, recordedMs: take.recordedMs(), show });
      open(show, { isNew: true, then });
    } catch (error) {
      if (!signal.aborted) notify(describeImportError(error));
    } finally {
      letSleep();
      setJob(undefined);
    }
  }

  return {
    save: (show: NewShow) => void save(show),
    song,
    /** For a `<SavingPrompt>`, while the save lasts. */
    underWay: job && { progress, onCancel: () => job.abort() },
  };
}
