import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { KaraokeView } from './karaokeView';
import { Teleprompter } from './Teleprompter';
import { LevelMeter } from '../../components/live/LevelMeter';
import { LiveStage } from '../../components/live/LiveStage';
import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { KARAOKE_MINUTE } from '../../playback/freeMinutes';
import { ActionButton } from '../../ui/ActionButton';
import { QuietText } from '../../ui/QuietText';
import { RoundButton } from '../../ui/RoundButton';
import { colors, space } from '../../ui/theme';
import { useSideways } from '../../ui/useSideways';

/** The stage and the words fill the screen. The few controls keep to its shorter sides. */
export function Singing({ cast, face, lines, singAlong, title }: KaraokeView & { title: string }) {
  const navigation = useNavigation();
  const sideways = useSideways();
  const pause = {
    emphasis: 'main',
    icon: 'pause',
    label: 'Pause',
    onPress: singAlong.pause,
  } as const;

  return (
    <SafeAreaView style={[styles.screen, sideways && styles.row]}>
      <View style={sideways ? styles.side : styles.top}>
        <RoundButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
        {!sideways && (
          <QuietText variant="titleMedium" numberOfLines={1} style={styles.title}>
            {title}
          </QuietText>
        )}
        <FreeTimeLeft minuteId={KARAOKE_MINUTE} />
        {sideways && <RoundButton {...pause} />}
      </View>
      <View style={styles.fill}>
        <LiveStage fill cast={cast} face={face} singAlong={singAlong} />
        {lines.length > 0 && (
          <View style={[styles.words, { flex: sideways ? 0.45 : 1 }]}>
            <Teleprompter lines={lines} singAlong={singAlong} />
          </View>
        )}
      </View>
      {!sideways && (
        <View style={styles.bottom}>
          <LevelMeter face={face} singAlong={singAlong} />
          <ActionButton {...pause} />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.stage },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  side: { alignItems: 'center', justifyContent: 'space-between', paddingVertical: space.m },
  title: { flex: 1 },
  words: { paddingHorizontal: space.l, paddingBottom: space.s },
  bottom: { paddingHorizontal: space.l, paddingBottom: space.m },
});
