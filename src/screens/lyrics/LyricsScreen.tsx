import { useState } from 'react';

import { ReadyShow } from '../../components/show/ReadyShow';
import type { ScreenProps } from '../routes';
import { Director } from './Director';
import { TapAlong } from './TapAlong';
import { TimingPrompt } from './TimingPrompt';
import { useDirecting } from './useDirecting';
import { useLyricsImport } from './useLyricsImport';
import { WordsForm } from './WordsForm';
import { useApp } from '../../components/app/useApp';
import { LyricsPickerPrompt } from '../../components/lyrics/LyricsPickerPrompt';
import { useLyricsPicker } from '../../components/lyrics/useLyricsPicker';
import { usePlayback } from '../../components/playback/usePlayback';
import { plainTextOf } from '../../lyrics/lines';
import type { LyricsSource } from '../../lyrics/lyricsFile';
import { replaceLyrics } from '../../lyrics/replaceLyrics';
import type { StagedShow } from '../../playback/showOnStage';
import type { Lyrics } from '../../show/direction';

type View =
  | { kind: 'director' }
  | { kind: 'words'; draft?: string }
  | { kind: 'tapAlong'; source: LyricsSource };

export function LyricsScreen({ route }: ScreenProps<'Lyrics'>) {
  return (
    <ReadyShow whole showId={route.params.showId} title="Lyrics">
      {(staged) => <LyricsViews staged={staged} />}
    </ReadyShow>
  );
}

/** The lines, the form for the words, or tapping along. They share one history of changes. */
function LyricsViews({ staged }: { staged: StagedShow }) {
  const { show, analysis, cues } = staged;
  const playback = usePlayback(useApp().performance);
  const directing = useDirecting(show.id);
  const { lyrics } = directing.direction;
  const [view, setView] = useState<View>({ kind: 'director' });
  const importing = useLyricsImport(staged, replace);
  const picker = useLyricsPicker(importing.start);

  function replace(timed: Lyrics) {
    directing.direct({ lyrics: replaceLyrics(lyrics, timed) });
    open({ kind: 'director' });
  }

  function open(next: View) {
    playback.pause();
    setView(next);
  }

  function tapAlong(source: LyricsSource) {
    importing.dismiss();
    playback.seek(0);
    open({ kind: 'tapAlong', source });
  }

  return (
    <>
      {view.kind === 'director' && (
        <Director
          staged={staged}
          playback={playback}
          directing={directing}
          onType={() => open({ kind: 'words' })}
          onPick={picker.pick}
        />
      )}
      {view.kind === 'words' && (
        <WordsForm
          saved={lyrics ? plainTextOf(lyrics) : ''}
          draft={view.draft}
          onTime={(text) => importing.start({ name: lyrics?.sourceName ?? 'Pasted words', text })}
          onBack={() => open({ kind: 'director' })}
        />
      )}
      {view.kind === 'tapAlong' && (
        <TapAlong
          source={view.source}
          playback={playback}
          analysis={analysis}
          cues={cues}
          onDone={replace}
          onBack={() => open({ kind: 'words', draft: view.source.text })}
        />
      )}
      {importing.status && (
        <TimingPrompt
          songId={show.songId}
          status={importing.status}
          onTapAlong={tapAlong}
          onDismiss={importing.dismiss}
        />
      )}
      <LyricsPickerPrompt picker={picker} />
    </>
  );
}
