import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { Field } from './Field';
import type { HelpTopic } from './HelpButton';
import { Tappable } from './Tappable';
import { colors, radius, space, TOUCH_SIZE } from './theme';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: string;
}

interface Props<Value> {
  help: HelpTopic;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Unlike Paper's segmented buttons, these wrap and never cut a label short under large text. */
export function ChoiceField<Value>({ help, choices, value, onChange }: Props<Value>) {
  return (
    <Field help={help}>
      <View role="radiogroup" aria-label={help.title} style={styles.group}>
        {choices.map((choice) => {
          const chosen = choice.value === value;
          const color = chosen ? colors.lantern : colors.mist;
          return (
            <Tappable
              key={choice.label}
              borderless
              role="radio"
              aria-label={choice.label}
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              style={[styles.choice, chosen && styles.chosen]}
            >
              <View style={styles.content}>
                {choice.icon && <Icon source={choice.icon} size={18} color={color} />}
                <Text variant="labelLarge" style={{ color }}>
                  {choice.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.card,
  },
  choice: { flexGrow: 1, borderRadius: radius.round, borderWidth: 1, borderColor: 'transparent' },
  chosen: { backgroundColor: colors.lanternShade, borderColor: colors.lantern },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_SIZE - 2,
    paddingHorizontal: space.m,
  },
});
