import { StyleSheet, View } from 'react-native';

import { GREETING_HELP } from './help';
import type { Draft, DraftState } from '../../greeting/draft';
import { ActionButton } from '../../ui/ActionButton';
import { RoundButton } from '../../ui/RoundButton';
import { space } from '../../ui/theme';

interface Props {
  draft: Draft;
  state: DraftState;
  canRecord: boolean;
  onMakeShow: () => void;
}

export function GreetingButtons(props: Props) {
  const { beside, main } = buttonsFor(props);
  return (
    <View style={styles.row}>
      {beside && <RoundButton emphasis="filled" {...beside} />}
      <View style={styles.fill}>
        <ActionButton emphasis="main" {...main} />
      </View>
    </View>
  );
}

function buttonsFor({ draft, state: { parts, chosen, activity }, canRecord, onMakeShow }: Props) {
  const help = GREETING_HELP.record;
  const stop = { icon: 'stop', label: 'Stop', onPress: draft.stop };
  if (activity === 'recording') return { main: { ...stop, help } };
  if (chosen === parts.length) {
    return {
      beside: parts.length > 0 && {
        icon: 'close',
        label: 'Cancel the new part',
        onPress: draft.cancelNewPart,
      },
      main: {
        icon: 'microphone',
        label: 'Record',
        help,
        disabled: !canRecord,
        onPress: draft.record,
      },
    };
  }
  return {
    beside:
      activity === 'playing' ? stop : { icon: 'play', label: 'Hear it', onPress: draft.playAll },
    main: {
      icon: 'halloween',
      label: 'Make show',
      help: GREETING_HELP.makeShow,
      onPress: onMakeShow,
    },
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fill: { flex: 1 },
});
