import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useSongStatus } from '../../components/show/useSongStatus';
import { FacePicture } from '../../components/stage/FacePicture';
import { useStaging } from '../../components/stage/useStaging';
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

  if (!song || problem === 'missing') return { text: 'Song file missing', warns: true };
  if (problem) return { text: 'Not analyzed yet', warns: true };
  return { text: formatTime(song.durationMs), warns: false };
}

export function PlaylistRow({ show, onMoveUp, onRemove }: Props) {
  const remark = useRemark(show);
  const [star] = useStaging(show).faces;
  return (
    <View style={styles.row}>
      <View style={styles.picture}>{star && <FacePicture face={star} size={TOUCH_SIZE} />}</View>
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
