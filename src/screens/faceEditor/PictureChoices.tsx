import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { Field } from '../../ui/Field';
import type { HelpTopic } from '../../ui/HelpButton';
import { colors, MAX_LABEL_SCALE, radius, space } from '../../ui/theme';

interface PictureChoice {
  name: string;
  picture: ReactNode;
  chosen: boolean;
  onPress: () => void;
}

interface Props {
  help: HelpTopic;
  choices: PictureChoice[];
}

/** Two rows of labeled pictures to choose from. */
export function PictureChoices({ help, choices }: Props) {
  // Rounded down, or a third of the row could wrap.
  const width = `${Math.floor(1000 / Math.ceil(choices.length / 2)) / 10}%` as const;
  return (
    <Field help={help}>
      <View role="radiogroup" aria-label={help.title} style={styles.grid}>
        {choices.map(({ name, picture, chosen, onPress }) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={`${help.title}: ${name}`}
            aria-checked={chosen}
            onPress={ignoringDoubleTaps(onPress)}
            style={({ pressed }) => [styles.choice, { width }, pressed && styles.pressed]}
          >
            <View style={[styles.frame, chosen && styles.chosenFrame]}>{picture}</View>
            <Text
              variant="labelMedium"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={[styles.name, chosen && styles.chosenName]}
            >
              {name}
            </Text>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s, marginHorizontal: -space.xs },
  choice: { paddingHorizontal: space.xs, gap: space.xs },
  pressed: { opacity: 0.6 },
  frame: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.stage,
  },
  chosenFrame: { borderColor: colors.lantern },
  name: { textAlign: 'center', color: colors.mist },
  chosenName: { color: colors.lantern },
});
