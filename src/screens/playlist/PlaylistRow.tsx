import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useApp } from '../../components/app/useApp';
import { useSongStatus } from '../../components/show/useSongStatus';
import { formatTime } from '../../lib/formatTime';
import { excerptOf } from '../../playback/excerpt';
import type { Show } from '../../show/show';
import { adjustable } from '../../ui/adjustable';
import { RoundButton } from '../../ui/RoundButton';
import { Tappable } from '../../ui/Tappable';
import { colors, radius, space, TOUCH_SIZE } from '../../ui/theme';
import type { Navigation } from '../routes';

/** The show's length, or what will go wrong tonight. */
function useRemark(show: Show): { text: string; warns: boolean } {
  const { song, problem } = useSongStatus(show.songId);
  if (!song || problem === 'missing') return { text: 'Song file missing', warns: true };
  if (problem) return { text: 'Not analyzed yet', warns: true };

  const { startMs, endMs } = excerptOf(song.durationMs, show.range);
  const whole = formatTime(song.durationMs);
  return { text: show.range ? `${formatTime(endMs - startMs)} of ${whole}` : whole, warns: false };
}

export function PlaylistRow({ show, place }: { show: Show; place: number }) {
  const { playlist } = useApp();
  const { navigate } = useNavigation<Navigation>();
  const remark = useRemark(show);
  const startDrag = useReorderableDrag();

  return (
    <View style={styles.row}>
      <Pressable
        {...adjustable({
          label: `Place of ${show.name}`,
          value: place,
          step: 1,
          format: (value) => String(value + 1),
          onChange: (value) => playlist.move(place, value),
        })}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon source="drag-vertical" size={24} color={colors.edge} />
      </Pressable>
      <Tappable
        role="button"
        aria-label={`${show.name}, ${remark.text}`}
        disabled={remark.warns}
        onPress={() => navigate('Trim', { showId: show.id })}
        onLongPress={startDrag}
        style={styles.words}
      >
        <View>
          <Text variant="bodyLarge" numberOfLines={2}>
            {show.name}
          </Text>
          <View style={styles.remark}>
            {!remark.warns && <Icon source="content-cut" size={14} color={colors.mist} />}
            <Text
              variant="bodyMedium"
              style={{ color: remark.warns ? colors.danger : colors.mist }}
            >
              {remark.text}
            </Text>
          </View>
        </View>
      </Tappable>
      <RoundButton
        icon="close"
        label={`Remove ${show.name}`}
        emphasis="quiet"
        onPress={() => playlist.remove(place)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.s,
    borderRadius: radius.large,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_SIZE,
  },
  words: { flex: 1, paddingVertical: space.s },
  remark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
