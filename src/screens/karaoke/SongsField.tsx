import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { KARAOKE_HELP } from './help';
import type { KaraokeView } from './karaokeView';
import { SongChooser } from './SongChooser';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { EncodingPrompt } from '../../components/lyrics/EncodingPrompt';
import { type QueuedSong, titleOfSong } from '../../karaoke/party/songQueue';
import { ActionButton } from '../../ui/ActionButton';
import { Field } from '../../ui/Field';
import { ProgressPrompt } from '../../ui/ProgressPrompt';
import { Prompt } from '../../ui/Prompt';
import { QuietText } from '../../ui/QuietText';
import { RoundButton } from '../../ui/RoundButton';
import { colors, radius, space } from '../../ui/theme';

type Props = Pick<KaraokeView, 'askFirst'>;

/** The song being sung and those lined up after it. */
export function SongsField({ askFirst }: Props) {
  const { queue, pickedFiles } = useApp().party;
  const songs = useSingle(queue);
  const file = useSingle(pickedFiles);
  const [choosing, setChoosing] = useState(false);
  const choose = () => setChoosing(true);

  const add = (
    <ActionButton
      icon="plus"
      label="Add a song"
      loading={file.state === 'reading'}
      disabled={file.state === 'reading'}
      onPress={songs.length > 0 ? choose : () => askFirst(choose)}
    />
  );
  return (
    <Field help={KARAOKE_HELP.songs} trailing={add}>
      {songs.map((song, place) => (
        <SongRow key={song.id} song={song} place={place} askFirst={askFirst} />
      ))}
      {choosing && <SongChooser onDismiss={() => setChoosing(false)} />}
      {file.state === 'reading' && file.progress && (
        <ProgressPrompt
          title="Adding the song…"
          message={file.progress.label}
          progress={file.progress.done}
          onCancel={pickedFiles.dismiss}
        />
      )}
      {file.state === 'needsEncoding' && (
        <EncodingPrompt error={file.error} onChoose={file.choose} onDismiss={pickedFiles.dismiss} />
      )}
      {file.state === 'refused' && (
        <Prompt
          title="Couldn't use this file"
          message={file.message}
          dismissLabel="OK"
          onDismiss={pickedFiles.dismiss}
        />
      )}
    </Field>
  );
}

function SongRow({ song, place, askFirst }: Props & { song: QueuedSong; place: number }) {
  const { queue } = useApp().party;
  const title = titleOfSong(song);
  const isOn = place === 0;
  const lacksWords = song.kind === 'midi' && song.backing.lines.length === 0 && !song.addedLyrics;
  const moveUp = () => queue.moveUp(song.id);
  const remove = () => queue.remove(song.id);

  return (
    <View style={[styles.row, isOn && styles.on]}>
      <Icon
        source={isOn ? 'music-note' : 'playlist-music'}
        size={20}
        color={isOn ? colors.lantern : colors.mist}
      />
      <Text variant="bodyLarge" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {lacksWords && <QuietText>No words</QuietText>}
      {!isOn && (
        <RoundButton
          icon="arrow-up"
          label={`Sing ${title} earlier`}
          onPress={place === 1 ? () => askFirst(moveUp) : moveUp}
        />
      )}
      <RoundButton
        icon="close"
        label={`Remove ${title}`}
        onPress={isOn ? () => askFirst(remove) : remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.s,
    paddingLeft: space.l,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  on: { backgroundColor: colors.lanternShade },
  title: { flex: 1, marginHorizontal: space.m },
});
