import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useApp } from '../../components/app/useApp';
import { useRecords } from '../../components/app/useStored';
import { useSaving } from '../../components/live/useSaving';
import { recordingOf } from '../../karaoke/mix/recordingOf';
import type { SingAlong } from '../../karaoke/singAlong';
import { emptyDirection, type Lyrics } from '../../show/direction';
import type { Cast } from '../../show/newShow';
import type { Show } from '../../show/show';
import type { Navigation } from '../routes';

interface NewShow {
  title: string;
  cast: Cast;
  lyrics: Lyrics | null;
}

/** Makes a show of the recording, which is the only way that it reaches the disk. */
export function useSaveTake(singAlong: SingAlong) {
  const { services, library, songs, shows, analyses } = useApp();
  const navigation = useNavigation<Navigation>();
  const saving = useSaving();

  // The song made from the take as it now is. Canceling its analysis deletes it, but not the take.
  const saved = useSyncExternalStore(singAlong.subscribe, singAlong.savedShow);
  const song = useRecords(library.songs).find(({ id }) => id === saved?.songId);

  /** The cast and the words may have changed since the take was saved. */
  function open(show: Show, { cast, lyrics }: NewShow, isNew: boolean) {
    shows.changeCast(show, cast);
    if (lyrics) shows.direct({ ...emptyDirection(show.id), lyrics });
    if (song?.analysisState !== 'ready') void analyses.analyze(show.songId);
    navigation.navigate('Analysis', { showId: show.id, isNew, then: 'Render' });
  }

  function save(details: NewShow) {
    if (saved && song) return open(saved, details, false);
    const { title, cast } = details;
    const backing = singAlong.backing();
    saving.start(async (watch) => {
      const delayMs = backing ? library.settings.get().recordingDelayMs : 0;
      const mix = { voice: singAlong.take.toSound(delayMs), backing, ...watch };
      const show = await songs.importRecording({ title, cast, ...recordingOf(services, mix) });
      singAlong.markSaved(show);
      open(show, details, true);
    });
  }

  return { save, song, underWay: saving.underWay };
}
