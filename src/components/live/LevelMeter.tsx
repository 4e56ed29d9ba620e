import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { LIVE_HELP } from './help';
import type { SingAlong } from '../../karaoke/singAlong';
import type { LiveFace } from '../../karaoke/voice/liveFace';
import { formatTime } from '../../lib/formatTime';
import { HelpButton } from '../../ui/HelpButton';
import { QuietText } from '../../ui/QuietText';
import { colors, radius, space } from '../../ui/theme';

interface Props {
  face: SharedValue<LiveFace>;
  singAlong: SingAlong;
}

/** The microphone's level, with a red dot and the time while it is being recorded. */
export function LevelMeter({ face, singAlong }: Props) {
  const { subscribe, status, take } = singAlong;
  const recording = useSyncExternalStore(subscribe, status) === 'singing';
  const time = useSyncExternalStore(subscribe, () => formatTime(take.recordedMs()));
  const reach = useAnimatedStyle(() => ({ transform: [{ scaleX: face.get().level }] }));

  return (
    <View style={styles.row}>
      <Icon
        source={recording ? 'record-circle' : 'microphone'}
        size={20}
        color={recording ? colors.danger : colors.mist}
      />
      <View accessible role="img" aria-label={LIVE_HELP.level.title} style={styles.track}>
        <Animated.View style={[styles.level, reach]} />
      </View>
      <QuietText variant="bodyMedium" aria-label={`${time} recorded`} style={styles.time}>
        {time}
      </QuietText>
      <HelpButton topic={LIVE_HELP.level} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.m },
  track: {
    flex: 1,
    height: 8,
    marginHorizontal: space.m,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  level: { flex: 1, transformOrigin: 'left', backgroundColor: colors.lantern },
  time: { fontVariant: ['tabular-nums'] },
});
