import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useApp } from '../app/useApp';
import { useRecord } from '../app/useStored';

type ShowProblem = 'missing' | 'unfinished' | 'failed';

const PROBLEMS = {
  pending: 'unfinished',
  failed: 'failed',
  ready: null,
} as const;

/** A show's song, and what keeps it from playing, if anything does. */
export function useSongStatus(songId: string) {
  const { imports, library, songs } = useApp();
  const song = useRecord(library.songs, songId);
  const [missingId, setMissingId] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      function check() {
        void songs.isMissing(songId).then((missing) => setMissingId(missing ? songId : null));
      }
      check();
      return imports.onFinish(check); // A backup may have put the file back.
    }, [imports, songs, songId]),
  );

  const problem: ShowProblem | null =
    !song || missingId === songId ? 'missing' : PROBLEMS[song.analysisState];
  return { song, problem };
}
