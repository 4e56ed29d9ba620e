import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { PROJECTOR_HELP } from './help';
import { Overlay, Panel, PanelRow } from './Panel';
import { ToolButton } from './ToolButton';
import { RoundButton } from '../../ui/RoundButton';
import { space } from '../../ui/theme';
import { FreeTimeLeft } from '../playback/FreeTimeLeft';

export interface ProjectorAction {
  icon: string;
  label: string;
  main?: boolean;
  onPress: () => void;
}

interface Props {
  minuteId: string;
  caption?: string;
  actions: ProjectorAction[];
  onAnyAction: () => void;
  onHelp: () => void;
  onExit: () => void;
}

export function Controls({ minuteId, caption, actions, onAnyAction, onHelp, onExit }: Props) {
  const buttons = actions.map(({ icon, label, main, onPress }, index) => {
    const press = () => {
      onAnyAction();
      onPress();
    };
    return main ? (
      <RoundButton key={index} icon={icon} label={label} emphasis="main" onPress={press} />
    ) : (
      <ToolButton key={index} icon={icon} label={label} onPress={press} />
    );
  });

  return (
    <Overlay>
      <PanelRow>
        <Panel>
          <RoundButton icon="close" label="Exit" onPress={onExit} />
        </Panel>
        <Panel style={styles.timeLeft}>
          <FreeTimeLeft minuteId={minuteId} />
        </Panel>
        <Panel>
          <RoundButton
            icon="information-outline"
            label={`Help: ${PROJECTOR_HELP.controls.title}`}
            onPress={onHelp}
          />
        </Panel>
      </PanelRow>
      <Panel style={styles.transport}>
        {caption && (
          <Text variant="bodyMedium" numberOfLines={3} style={styles.caption}>
            {caption}
          </Text>
        )}
        <View style={styles.buttons}>{buttons}</View>
      </Panel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  timeLeft: { flexShrink: 1 },
  transport: { padding: space.s },
  caption: { flexShrink: 1, paddingHorizontal: space.m },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
