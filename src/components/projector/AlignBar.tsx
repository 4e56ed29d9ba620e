import { StyleSheet } from 'react-native';

import { type Align, type Alignment, change, undo } from './alignment';
import { PROJECTOR_HELP } from './help';
import { Panel, PanelRow } from './Panel';
import { ToolButton } from './ToolButton';
import { ActionButton } from '../../ui/ActionButton';
import { HelpButton } from '../../ui/HelpButton';
import { RoundButton } from '../../ui/RoundButton';
import { SwitchField } from '../../ui/SwitchField';
import { space } from '../../ui/theme';

interface Props {
  alignment: Alignment;
  align: Align;
  onCancel: () => void;
  onReset: () => void;
  /** Left out while there is no porch layout. */
  onPorch?: () => void;
  onDone: () => void;
}

export function AlignBar({ alignment, align, onCancel, onReset, onPorch, onDone }: Props) {
  return (
    <PanelRow>
      <Panel>
        <RoundButton icon="close" label="Cancel aligning" onPress={onCancel} />
        <ToolButton
          repeats
          icon="undo"
          label="Undo"
          disabled={alignment.past.length === 0}
          onPress={() => align(undo)}
        />
        <ToolButton icon="backup-restore" label="Reset" onPress={onReset} />
        {onPorch && <ToolButton icon="home-outline" label="Porch" onPress={onPorch} />}
        <HelpButton topic={PROJECTOR_HELP.align} />
      </Panel>
      <Panel style={styles.mirror}>
        <SwitchField
          help={PROJECTOR_HELP.mirror}
          value={alignment.layout.mirrored}
          onChange={(mirrored) => align((now) => change(now, { mirrored }))}
        />
      </Panel>
      <ActionButton label="Done" icon="check" emphasis="main" onPress={onDone} />
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  mirror: {
    flex: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    maxWidth: 210,
    marginRight: 'auto',
    paddingHorizontal: space.l,
  },
});
