import { useMemo, useSyncExternalStore } from 'react';

import { useApp } from '../../components/app/useApp';
import type { Backing } from '../../karaoke/backing';
import type { PartySong } from '../../karaoke/party/songQueue';
import { lyricLineOf, type PromptLine, promptLinesOf } from '../../karaoke/prompter';
import type { Lyrics } from '../../show/direction';

interface Words {
  /** For the teleprompter. */
  lines: PromptLine[];
  /** For a kept take's show. */
  lyrics: Lyrics | null;
}

export function useWords(song: PartySong | undefined, backing: Backing | null): Words {
  const { directions } = useApp().library;
  const lyrics = useSyncExternalStore(directions.subscribe, () =>
    song?.kind === 'show' ? directions.get(song.show.id)?.lyrics : song?.addedLyrics,
  );
  const analysis = backing?.kind === 'audio' ? backing.analysis : undefined;

  return useMemo(() => {
    if (lyrics) return { lines: promptLinesOf(lyrics, analysis), lyrics };
    if (song?.kind !== 'midi') return { lines: [], lyrics: null };
    const { lines } = song.backing;
    return { lines, lyrics: { sourceName: song.title, lines: lines.map(lyricLineOf), shiftMs: 0 } };
  }, [analysis, lyrics, song]);
}
