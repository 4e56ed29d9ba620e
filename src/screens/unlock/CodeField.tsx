import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useApp } from '../../components/app/useApp';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { Field } from '../../ui/Field';
import type { HelpTopic } from '../../ui/HelpButton';
import { useNotify } from '../../ui/Notices';
import { colors, radius, space } from '../../ui/theme';

interface Props {
  help: HelpTopic;
  code: string;
  /** What Share sends: the code, with words that say what it is. */
  message: string;
}

/** A code that the user must take out of the app. */
export function CodeField({ help, code, message }: Props) {
  const { sharing, system } = useApp().services;
  const notify = useNotify();

  const copy = () =>
    system.copyText(code).then(
      () => notify(`${help.title} copied`),
      () => notify("Couldn't copy it. Try again."),
    );
  const share = () =>
    sharing.shareText(message).catch(() => notify("Couldn't share it. Try again."));

  return (
    <Field help={help}>
      <View style={styles.card}>
        <Text variant="bodyLarge" selectable style={styles.code}>
          {code}
        </Text>
        <ButtonRow>
          <ActionButton label="Copy" icon="content-copy" onPress={copy} />
          <ActionButton label="Share" icon="share-variant" onPress={share} />
        </ButtonRow>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.m,
    padding: space.m,
    borderRadius: radius.large,
    backgroundColor: colors.card,
  },
  code: {
    marginVertical: space.xs,
    textAlign: 'center',
    fontSize: 18,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
});
