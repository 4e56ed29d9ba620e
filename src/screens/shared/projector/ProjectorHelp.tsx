import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Prompt } from '../../../ui/Prompt';
import { colors } from '../../../ui/theme';
import { PROJECTOR_HELP } from '../../projector/help';

const { controls, mirroring, doNotDisturb } = PROJECTOR_HELP;

export function ProjectorHelp({ onDismiss }: { onDismiss: () => void }) {
  return (
    <Prompt
      title={controls.title}
      message={controls.body}
      dismissLabel="Got it"
      onDismiss={onDismiss}
    >
      {[mirroring, doNotDisturb].map(({ title, body }) => (
        <Fragment key={title}>
          <Text variant="titleMedium" role="heading">
            {title}
          </Text>
          <Text variant="bodyLarge" style={styles.body}>
            {body}
          </Text>
        </Fragment>
      ))}
    </Prompt>
  );
}

const styles = StyleSheet.create({
  body: { color: colors.mist },
});
