import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useApp } from '../../components/app/useApp';
import { useRecords } from '../../components/app/useStored';
import { useSaving } from '../../components/live/useSaving';
import { greetingRecording } from '../../greeting/greetingRecording';
import { greetingName, type Part } from '../../greeting/parts';
import type { Cast } from '../../show/newShow';
import type { Show } from '../../show/show';
import type { Navigation } from '../routes';

/** Makes a show of the parts, which is the only way that they reach the disk. */
export function useSaveGreeting(parts: readonly Part[], cast: Cast) {
  const { services, library, songs, analyses } = useApp();
  const navigation = useNavigation<Navigation>();
  const route = useRoute();
  const saving = useSaving();
  const [saved, setSaved] = useState<{ parts: readonly Part[]; show: Show }>();

  // The song made from the parts as they now are. Canceling its analysis deletes it, but not them.
  const current = saved?.parts === parts ? saved.show : undefined;
  const song = useRecords(library.songs).find(({ id }) => id === current?.songId);

  // Once the show is made this screen steps out from under it, so that Back leads to the Library.
  const showIsMade = song?.analysisState === 'ready';
  useEffect(() => {
    if (!showIsMade) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [navigation, route.key, showIsMade]);

  function analyze(show: Show) {
    void analyses.analyze(show.songId);
    navigation.navigate('Analysis', { showId: show.id, isNew: true });
  }

  function save() {
    if (current && song) return analyze(current);
    saving.start(async (watch) => {
      const title = greetingName(
        parts,
        library.shows.all().map((show) => show.name),
      );
      const show = await songs.importRecording({
        title,
        cast,
        ...greetingRecording(services, parts, watch),
      });
      setSaved({ parts, show });
      analyze(show);
    });
  }

  return { save, isSaved: song !== undefined, underWay: saving.underWay };
}
