import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';

import { useApp } from '../../components/app/useApp';
import type { Song } from '../../show/song';
import { areSameLength } from '../../songs/relink';
import { describeImportError } from '../../songs/songErrors';
import type { Navigation } from '../routes';

export type ImportState =
  | { step: 'idle' }
  | { step: 'opening' }
  | { step: 'refused'; message: string }
  | { step: 'doubted'; missing: Song; picked: Song };

const IDLE: ImportState = { step: 'idle' };

export type ImportActions = ReturnType<typeof useSongImport>['actions'];

/** Brings a song in, for a new show or a relink, and hands it on to the Analysis sheet. */
export function useSongImport() {
  const { services, library, songs } = useApp();
  const navigation = useNavigation<Navigation>();
  const [state, setState] = useState(IDLE);
  const busy = useRef(false);

  const actions = useMemo(() => {
    async function attempt(work: () => Promise<ImportState>) {
      if (busy.current) return;
      busy.current = true;
      setState({ step: 'opening' });
      try {
        setState(await work());
      } catch (error) {
        setState({ step: 'refused', message: describeImportError(error) });
      }
      busy.current = false;
    }

    function analyze({ songId }: { songId: string }) {
      // If the user has gone on to another screen, the show's card offers the analysis later.
      if (navigation.isFocused()) navigation.navigate('Analysis', { songId });
      return IDLE;
    }

    async function replace(missingId: string, song: Song) {
      await songs.relink(missingId, song);
      return analyze({ songId: song.id });
    }

    async function pickNewSong() {
      const file = await services.picker.pick('song');
      return file ? analyze(await songs.importFile(file)) : IDLE;
    }

    async function pickReplacement(missingId: string): Promise<ImportState> {
      const file = await services.picker.pick('song');
      if (!file) return IDLE;
      const picked = await songs.storePickedFile(file);
      const missing = library.songs.get(missingId);
      if (missing && !areSameLength(missing, picked)) return { step: 'doubted', missing, picked };
      return replace(missingId, picked);
    }

    return {
      newShow: () => void attempt(pickNewSong),
      demo: () => void attempt(() => songs.importDemo().then(analyze)),
      relink: (missingId: string) => void attempt(() => pickReplacement(missingId)),
      relinkAnyway: (missing: Song, picked: Song) =>
        void attempt(() => replace(missing.id, picked)),
      discard: (picked: Song) => void attempt(() => songs.discard(picked).then(() => IDLE)),
      dismiss: () => setState(IDLE),
    };
  }, [services, library, songs, navigation]);

  return { state, actions };
}
