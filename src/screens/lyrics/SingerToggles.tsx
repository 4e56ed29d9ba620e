import { Pressable, StyleSheet, Text, View } from 'react-native';

import { EVERYONE, isEveryone, toggleSinger } from '../../show/singers';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import {
  colors,
  MAX_LABEL_SCALE,
  paperTheme,
  radius,
  singerColor,
  TOUCH_SIZE,
} from '../../ui/theme';

interface Props {
  /** What a screen reader calls the line or phrase. */
  name: string;
  chosen: number[];
  /** Who does sing it, whether chosen or by the sharing mode. */
  singing: number[];
  pumpkinCount: number;
  onChange: (singers: number[]) => void;
}

export function SingerToggles({ name, chosen, singing, pumpkinCount, onChange }: Props) {
  const everyone = isEveryone(chosen);
  return (
    <View style={styles.toggles}>
      {EVERYONE.map((pumpkin) => (
        <Toggle
          key={pumpkin}
          text={String(pumpkin)}
          label={`${name}: pumpkin ${pumpkin}`}
          color={singerColor(pumpkin)}
          chosen={!everyone && chosen.includes(pumpkin)}
          singing={singing.includes(pumpkin)}
          offStage={pumpkin > pumpkinCount}
          onPress={() => onChange(toggleSinger(chosen, pumpkin))}
        />
      ))}
      <Toggle
        text="All"
        label={`${name}: all pumpkins`}
        color={colors.moon}
        chosen={everyone}
        onPress={() => onChange(everyone ? [] : EVERYONE)}
      />
    </View>
  );
}

interface ToggleProps {
  text: string;
  label: string;
  color: string;
  chosen: boolean;
  singing?: boolean;
  offStage?: boolean;
  onPress: () => void;
}

// A fling draws hundreds of these, so they are made of React Native's own light components.
function Toggle({ text, label, color, chosen, singing, offStage, onPress }: ToggleProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={chosen}
      accessibilityHint={singing && !chosen ? 'Sings this already' : undefined}
      onPress={ignoringDoubleTaps(onPress)}
      style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.disc,
          offStage && styles.offStage,
          singing && { borderColor: color },
          chosen && { backgroundColor: color },
        ]}
      >
        <Text
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[
            styles.text,
            offStage && styles.offStageText,
            singing && { color },
            chosen && styles.chosenText,
          ]}
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

const DISC_SIZE = 38;

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row' },
  toggle: { flex: 1, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.round,
    borderColor: 'transparent',
    backgroundColor: colors.raised,
  },
  offStage: { backgroundColor: 'transparent' },
  text: { ...paperTheme.fonts.labelLarge, color: colors.moon },
  offStageText: { color: colors.mist, fontWeight: '400' },
  chosenText: { color: colors.night },
});
