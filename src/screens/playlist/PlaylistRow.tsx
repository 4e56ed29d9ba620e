import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { useSongStatus } from '../../components/show/useSongStatus';
import { FacePicture } from '../../components/stage/FacePicture';
import { formatTime } from '../../lib/formatTime';
import type { Show } from '../../show/show';
import { RoundButton } from '../../ui/RoundButton';
import { colors, radius, space, TOUCH_SIZE } from '../../ui/theme';

interface Props {
  show: Show;
  /** Left out for the first show. */
  onMoveUp?: () => void;
  onRemove: () => void;
}

/** The song's length, or what will go wrong tonight. */
function useRemark(show: Show): { text: string; warns: boolean } {
  const { song, problem } = useSongStatus(show.songId);
  const porch = useSingle(useApp().library.porch);
  const aligned = (show.stageLayout ?? porch.layout)?.placements.length ?? show.pumpkinCount;

  if (!song || problem === 'missing') return { text: 'Song file missing', warns: true };
  if (problem) return { text: 'Not analyzed yet', warns: true };
  if (aligned < show.pumpkinCount) {
    return { text: `Only ${aligned} of ${show.pumpkinCount} faces aligned`, warns: true };
  }
  return { text: formatTime(song.durationMs), warns: false };
}

export function PlaylistRow({ show, onMoveUp, onRemove }: Props) {
  const remark = useRemark(show);
  const [star] = show.pumpkins;
  return (
    <View style={styles.row}>
      <View style={styles.picture}>
        {star && <FacePicture face={star.face} size={TOUCH_SIZE} />}
      </View>
      <View style={styles.words}>
        <Text variant="bodyLarge" numberOfLines={2}>
          {show.name}
        </Text>
        <Text variant="bodyMedium" style={{ color: remark.warns ? colors.danger : colors.mist }}>
          {remark.text}
        </Text>
      </View>
      {onMoveUp && (
        <RoundButton icon="arrow-up" label={`Play ${show.name} earlier`} onPress={onMoveUp} />
      )}
      <RoundButton icon="close" label={`Remove ${show.name}`} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.s,
    paddingRight: 0,
    borderRadius: radius.large,
    backgroundColor: colors.porch,
  },
  picture: {
    overflow: 'hidden',
    borderRadius: radius.large - space.s,
    backgroundColor: colors.stage,
  },
  words: { flex: 1, paddingLeft: space.m },
});
