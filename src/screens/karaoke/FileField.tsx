import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { ActionButton } from '../../ui/ActionButton';
import { Field } from '../../ui/Field';
import type { HelpTopic } from '../../ui/HelpButton';
import { RoundButton } from '../../ui/RoundButton';
import { colors, space, TOUCH_SIZE } from '../../ui/theme';

interface Props {
  help: HelpTopic;
  icon: string;
  /** The chosen file, if there is one. */
  name?: string;
  chooseLabel: string;
  loading?: boolean;
  onChoose: () => void;
  onRemove: () => void;
}

export function FileField({ help, icon, name, chooseLabel, loading, onChoose, onRemove }: Props) {
  return (
    <Field help={help}>
      {name === undefined || loading ? (
        <ActionButton
          icon={icon}
          label={chooseLabel}
          loading={loading}
          disabled={loading}
          onPress={onChoose}
        />
      ) : (
        <View style={styles.file}>
          <Icon source={icon} size={20} color={colors.lantern} />
          <Text variant="bodyLarge" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <RoundButton
            icon="folder-open-outline"
            label={`Change ${help.title}`}
            onPress={onChoose}
          />
          <RoundButton icon="close" label={`Remove ${help.title}`} onPress={onRemove} />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.porch,
  },
  name: { flex: 1, marginLeft: space.m },
});
