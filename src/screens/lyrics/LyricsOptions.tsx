import { useState } from 'react';

import { LYRICS_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { shareLyrics } from '../../lyrics/shareLyrics';
import type { ScoredShow } from '../../playback/showOnStage';
import type { Lyrics } from '../../show/direction';
import { ActionButton } from '../../ui/ActionButton';
import { useNotify } from '../../ui/Notices';
import { Prompt } from '../../ui/Prompt';
import { RoundButton } from '../../ui/RoundButton';

interface Props {
  scored: ScoredShow;
  lyrics: Lyrics;
  onShift: () => void;
  onType: () => void;
  onPick: () => void;
  onRemove: () => void;
}

/** What can be done to the lyrics as a whole, behind one button. */
export function LyricsOptions({ scored, lyrics, onShift, onType, onPick, onRemove }: Props) {
  const { services, library } = useApp();
  const notify = useNotify();
  const [open, setOpen] = useState(false);

  function share() {
    const { show, analysis } = scored;
    const title = library.songs.get(show.songId)?.title ?? show.name;
    shareLyrics(services, lyrics, { title, analysis }).catch(() =>
      notify("Couldn't share the lyrics. Check your free space and try again."),
    );
  }

  function remove() {
    onRemove();
    notify('Lyrics removed. Undo brings them back.');
  }

  const options = [
    { label: 'Edit the words', help: LYRICS_HELP.words, act: onType },
    { label: 'Move all lines', help: LYRICS_HELP.timing, act: onShift },
    { label: 'Choose a file', help: LYRICS_HELP.file, act: onPick },
    { label: 'Share', help: LYRICS_HELP.share, act: share },
  ];
  const closeAnd = (act: () => void) => () => {
    setOpen(false);
    act();
  };

  return (
    <>
      <RoundButton icon="dots-vertical" label="Lyrics options" onPress={() => setOpen(true)} />
      {open && (
        <Prompt
          title={lyrics.sourceName}
          confirm={{ label: 'Remove', destructive: true, onPress: closeAnd(remove) }}
          dismissLabel="Close"
          onDismiss={() => setOpen(false)}
        >
          {options.map(({ act, ...button }) => (
            <ActionButton key={button.label} {...button} onPress={closeAnd(act)} />
          ))}
        </Prompt>
      )}
    </>
  );
}
