import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { CardStatus } from './CardStatus';
import { ShowPoster } from './ShowPoster';
import { SwipeActions } from './SwipeActions';
import { useWhileInFront } from './useWhileInFront';
import { useApp } from '../../components/app/useApp';
import { useSongStatus } from '../../components/show/useSongStatus';
import { formatTime } from '../../lib/formatTime';
import { showName } from '../../show/names';
import type { Show } from '../../show/show';
import type { Song } from '../../show/song';
import { type Staging, stagingOf } from '../../stage/staging';
import { QuietText } from '../../ui/QuietText';
import { RoundButton } from '../../ui/RoundButton';
import { Tappable } from '../../ui/Tappable';
import { space, TOUCH_SIZE } from '../../ui/theme';
import type { Navigation } from '../routes';

export type ShowAction =
  'options' | 'sing' | 'rename' | 'duplicate' | 'send' | 'delete' | 'changeSong';

interface Props {
  show: Show;
  color?: string;
  onAction: (action: ShowAction, show: Show) => void;
}

function describeCast({ partCount, faces }: Staging): string {
  if (partCount < faces.length) return `${partCount} of ${faces.length} pumpkins`;
  return partCount === 1 ? '1 pumpkin' : `${partCount} pumpkins`;
}

/** The lines under a show's name. They give the song's title only where the name doesn't. */
function detailsOf(show: Show, song: Song | undefined, pumpkins: string): string[] {
  if (!song) return [pumpkins];
  const title = show.name.startsWith(showName(song.title)) ? '' : song.title;
  return [
    [title, song.artist].filter(Boolean).join(' · '),
    `${formatTime(song.durationMs)} · ${pumpkins}`,
    song.isCutShort ? 'File cut short' : '',
  ].filter(Boolean);
}

export const ShowCard = memo(function ShowCard({ show, color, onAction }: Props) {
  const navigation = useNavigation<Navigation>();
  const { song, problem } = useSongStatus(show.songId);
  const { analyses, library } = useApp();
  const [swiped, setSwiped] = useState(false);
  const porch = useWhileInFront(library.porch.subscribe, library.porch.get);
  const staging = stagingOf(show, show.ownFaces ? null : porch.pumpkins);
  // A name that was cut from a long title would stop in the middle of a word.
  const name = song && show.name === showName(song.title) ? song.title : show.name;
  const details = detailsOf(show, song, describeCast(staging));

  function analyze() {
    void analyses.analyze(show.songId);
    navigation.navigate('Analysis', { showId: show.id });
  }

  function open() {
    if (problem === 'missing') onAction('changeSong', show);
    else if (problem) analyze();
    else navigation.navigate('ShowEditor', { showId: show.id });
  }

  return (
    <SwipeActions
      onDuplicate={() => onAction('duplicate', show)}
      onDelete={() => onAction('delete', show)}
      onSwipedChange={setSwiped}
    >
      <View style={{ backgroundColor: color }}>
        <View style={styles.main}>
          <Tappable
            role="button"
            aria-label={`Open ${show.name}`}
            accessibilityHint={details.join(', ')}
            disabled={swiped}
            onPress={open}
          >
            <View style={styles.row}>
              <ShowPoster staging={staging} lit={!problem} />
              <View style={styles.words}>
                <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
                  {name}
                </Text>
                {details.map((line, index) => (
                  <QuietText key={index} variant="bodySmall" numberOfLines={1}>
                    {line}
                  </QuietText>
                ))}
              </View>
            </View>
          </Tappable>
          <View style={styles.options}>
            <RoundButton
              icon="dots-vertical"
              label={`Options for ${show.name}`}
              onPress={() => onAction('options', show)}
            />
          </View>
        </View>
        {problem && <CardStatus songId={show.songId} problem={problem} onRemedy={open} />}
      </View>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  main: { justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    paddingRight: TOUCH_SIZE - space.m,
  },
  words: { flex: 1, gap: 2 },
  name: { fontSize: 16, lineHeight: 20 },
  options: { position: 'absolute', right: 0 },
});
