import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';

import { useApp } from '../../components/app/useApp';
import type { Show } from '../../show/show';
import type { Replacement } from '../../songs/replaceSong';
import { describeImportError } from '../../songs/songErrors';
import type { Navigation } from '../routes';

export type ImportState =
  | { step: 'idle' }
  | { step: 'opening' }
  | { step: 'refused'; message: string }
  | { step: 'asking'; replacement: Replacement };

const IDLE: ImportState = { step: 'idle' };

export type ImportActions = ReturnType<typeof useSongImport>['actions'];

/** Brings a song in, for a new show or in place of a show's song, and has it analyzed. */
export function useSongImport() {
  const { services, songs, analyses } = useApp();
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

    function analyze({ id, songId }: Pick<Show, 'id' | 'songId'>, { isNew = true } = {}) {
      void analyses.analyze(songId);
      if (navigation.isFocused()) navigation.navigate('Analysis', { showId: id, isNew });
      return IDLE;
    }

    async function pickNewSong() {
      const file = await services.picker.pick('song');
      return file ? analyze(await songs.importFile(file)) : IDLE;
    }

    async function pickReplacement(show: Show): Promise<ImportState> {
      const file = await services.picker.pick('song');
      if (!file) return IDLE;
      const song = await songs.storePickedFile(file);
      const oldIsMissing = await songs.isMissing(show.songId);
      return { step: 'asking', replacement: { show, song, oldIsMissing } };
    }

    async function replace(replacement: Replacement) {
      await songs.replace(replacement);
      return analyze({ id: replacement.show.id, songId: replacement.song.id }, { isNew: false });
    }

    return {
      newShow: () => void attempt(pickNewSong),
      demo: () => void attempt(() => songs.importDemo().then(analyze)),
      pickReplacement: (show: Show) => void attempt(() => pickReplacement(show)),
      replace: (replacement: Replacement) => void attempt(() => replace(replacement)),
      discard: ({ song }: Replacement) => void attempt(() => songs.discard(song).then(() => IDLE)),
      dismiss: () => setState(IDLE),
    };
  }, [services, songs, analyses, navigation]);

  return { state, actions };
}
