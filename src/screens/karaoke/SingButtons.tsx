import { StyleSheet, View } from 'react-native';

import { KARAOKE_HELP } from './help';
import type { SingAlongStatus } from '../../karaoke/singAlong';
import { ActionButton } from '../../ui/ActionButton';
import { RoundButton } from '../../ui/RoundButton';
import { space } from '../../ui/theme';

export interface SingControls {
  status: SingAlongStatus;
  canSing: boolean;
  onSing: () => void;
  onPause: () => void;
  onStartOver: () => void;
}

export function SingButtons({
  status,
  canSing,
  onSing,
  onPause,
  onStartOver,
  onMakeVideo,
}: SingControls & { onMakeVideo: () => void }) {
  const main = { emphasis: 'main', help: KARAOKE_HELP.sing } as const;
  if (status === 'ready') {
    return (
      <ActionButton {...main} icon="microphone" label="Sing" disabled={!canSing} onPress={onSing} />
    );
  }
  if (status === 'singing') {
    return <ActionButton {...main} icon="pause" label="Pause" onPress={onPause} />;
  }
  return (
    <View style={styles.row}>
      <RoundButton emphasis="filled" icon="replay" label="Start over" onPress={onStartOver} />
      {status === 'paused' && (
        <RoundButton
          emphasis="filled"
          icon="microphone"
          label="Keep singing"
          disabled={!canSing}
          onPress={onSing}
        />
      )}
      <View style={styles.fill}>
        <ActionButton
          emphasis="main"
          label="Make video"
          help={KARAOKE_HELP.makeVideo}
          onPress={onMakeVideo}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  fill: { flexGrow: 1 },
});
