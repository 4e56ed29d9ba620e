import { StyleSheet, View } from 'react-native';

import { KARAOKE_HELP } from './help';
import type { KaraokeView } from './karaokeView';
import { ActionButton } from '../../ui/ActionButton';
import { RoundButton } from '../../ui/RoundButton';
import { space } from '../../ui/theme';

export function SingButtons(props: KaraokeView & { onMakeVideo: () => void }) {
  const { status, canSing, singAlong, onStartOver, onNextSong, onMakeVideo } = props;
  const sing = { icon: 'microphone', disabled: !canSing, onPress: singAlong.sing };
  if (status === 'ready') {
    return <ActionButton {...sing} emphasis="main" label="Sing" help={KARAOKE_HELP.sing} />;
  }
  return (
    <>
      <View style={styles.row}>
        <RoundButton emphasis="filled" icon="replay" label="Start over" onPress={onStartOver} />
        {status === 'paused' && <RoundButton {...sing} emphasis="filled" label="Keep singing" />}
        <View style={styles.fill}>
          <ActionButton
            emphasis={onNextSong ? 'filled' : 'main'}
            label="Make video"
            help={KARAOKE_HELP.makeVideo}
            onPress={onMakeVideo}
          />
        </View>
      </View>
      {onNextSong && (
        <ActionButton emphasis="main" icon="skip-next" label="Next song" onPress={onNextSong} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  fill: { flexGrow: 1 },
});
