import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { KARAOKE_HELP } from './help';
import type { KaraokeView } from './karaokeView';
import { Teleprompter } from './Teleprompter';
import { useApp } from '../../components/app/useApp';
import { LyricsPickerPrompt } from '../../components/lyrics/LyricsPickerPrompt';
import { useLyricsPicker } from '../../components/lyrics/useLyricsPicker';
import type { QueuedSong } from '../../karaoke/party/songQueue';
import { requireTimedLyrics } from '../../lyrics/lyricsFile';
import { ActionButton } from '../../ui/ActionButton';
import { Field } from '../../ui/Field';
import type { Navigation } from '../routes';

type Props = Pick<KaraokeView, 'lines' | 'singAlong'> & { song: QueuedSong };

export function WordsField({ song, lines, singAlong }: Props) {
  const { party } = useApp();
  const navigation = useNavigation<Navigation>();
  const picker = useLyricsPicker((source) =>
    party.queue.addLyrics(song.id, requireTimedLyrics(source)),
  );
  const hasWords = lines.length > 0;

  function addWords() {
    if (song.kind === 'show') navigation.navigate('Lyrics', { showId: song.show.id });
    else picker.pick();
  }

  const label = hasWords ? 'Change words' : 'Add words';
  return (
    <>
      <Field
        help={KARAOKE_HELP.words}
        trailing={<ActionButton icon="text" label={label} onPress={addWords} />}
      />
      {hasWords && (
        <View style={styles.words}>
          <Teleprompter lines={lines} singAlong={singAlong} />
        </View>
      )}
      <LyricsPickerPrompt picker={picker} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { height: 104 },
});
