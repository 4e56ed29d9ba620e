import { useState } from 'react';
import { View } from 'react-native';

import { LYRICS_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { shareLyrics } from '../../lyrics/shareLyrics';
import type { StagedShow } from '../../playback/showOnStage';
import type { Lyrics } from '../../show/direction';
import { ActionRow } from '../../ui/ActionRow';
import { useNotify } from '../../ui/Notices';
import { Prompt } from '../../ui/Prompt';
import { RoundButton } from '../../ui/RoundButton';

interface Props {
  staged: StagedShow;
  lyrics: Lyrics;
  onShift: () => void;
  onType: () => void;
  onPick: () => void;
  onRemove: () => void;
}

/** What can be done to the lyrics as a whole, behind one button. */
export function LyricsOptions({ staged, lyrics, onShift, onType, onPick, onRemove }: Props) {
  const { services, library } = useApp();
  const notify = useNotify();
  const [open, setOpen] = useState(false);

  function share() {
    const { show, analysis } = staged;
    const { title = show.name, artist } = library.songs.get(show.songId) ?? {};
    shareLyrics(services, lyrics, { title, artist, analysis }).catch(() =>
      notify("Couldn't share the lyrics. Check your free space and try again."),
    );
  }

  function remove() {
    onRemove();
    notify('Lyrics removed. Undo brings them back.');
  }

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
          <View>
            <ActionRow help={LYRICS_HELP.words} onPress={closeAnd(onType)} />
            <ActionRow help={LYRICS_HELP.timing} onPress={closeAnd(onShift)} />
            <ActionRow help={LYRICS_HELP.file} onPress={closeAnd(onPick)} />
            <ActionRow help={LYRICS_HELP.share} onPress={closeAnd(share)} />
          </View>
        </Prompt>
      )}
    </>
  );
}
