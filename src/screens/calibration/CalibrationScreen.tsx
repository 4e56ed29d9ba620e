import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { clamp } from '../../choreography/curves';
import { MAX_OFFSET_MS } from '../../library/records/settings';
import { clicks } from '../../playback/madeSounds';
import { createPlayer } from '../../playback/player';
import { ActionButton } from '../../ui/ActionButton';
import { useNotify } from '../../ui/Notices';
import { Screen } from '../../ui/Screen';
import { colors, space } from '../../ui/theme';
import { useApp } from '../shared/useApp';
import { SPEAKER_BUSY, usePlayback } from '../shared/usePlayback';
import { ClickStage } from './ClickStage';
import { CALIBRATION_HELP } from './help';
import { OffsetField } from './OffsetField';

/** About the least change that people can tell. */
const NUDGE_MS = 20;

export function CalibrationScreen() {
  const { library, services } = useApp();
  const notify = useNotify();
  const [player] = useState(() =>
    createPlayer(services, {
      openSound: async () => clicks(),
      onSpeakerBusy: () => notify(SPEAKER_BUSY),
      onError: () => notify('Couldn’t play the click. Try again.'),
    }),
  );
  const { clock, playing, play, pause } = usePlayback(player);

  function nudge(ms: number) {
    const offsetMs = clamp(library.settings.get().offsetMs + ms, -MAX_OFFSET_MS, MAX_OFFSET_MS);
    library.settings.update({ offsetMs });
  }

  const playButton = (
    <ActionButton
      label={playing ? 'Stop the click' : 'Play the click'}
      icon={playing ? 'stop' : 'play'}
      emphasis="main"
      help={CALIBRATION_HELP.click}
      onPress={playing ? pause : play}
    />
  );

  return (
    <Screen title="Sync the sound" stage={<ClickStage clock={clock} />} footer={playButton}>
      <Text variant="bodyLarge" style={styles.question}>
        The mouth should open right on the click. Does it open early or late?
      </Text>
      <View style={styles.answers}>
        <View style={styles.answer}>
          <ActionButton label="Too early" onPress={() => nudge(NUDGE_MS)} />
        </View>
        <View style={styles.answer}>
          <ActionButton label="Too late" onPress={() => nudge(-NUDGE_MS)} />
        </View>
      </View>
      <OffsetField />
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { color: colors.mist },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  answer: { flexGrow: 1 },
});
