import { Pressable, StyleSheet, Text, View } from 'react-native';

import {
  absentSingers,
  EVERYONE,
  firstPumpkins,
  isEveryone,
  toggleSinger,
} from '../../show/singers';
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
  // One who is chosen but not on stage is shown, so that the choice can be taken back.
  const pumpkins = [...firstPumpkins(pumpkinCount), ...absentSingers(chosen, pumpkinCount)];
  return (
    <View style={styles.toggles}>
      {pumpkins.map((pumpkin) => (
        <Toggle
          key={pumpkin}
          text={String(pumpkin)}
          label={`${name}: pumpkin ${pumpkin}`}
          color={singerColor(pumpkin)}
          chosen={!everyone && chosen.includes(pumpkin)}
          singing={singing.includes(pumpkin)}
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
  onPress: () => void;
}

// A fling draws hundreds of these, so they are made of React Native's own light components.
function Toggle({ text, label, color, chosen, singing, onPress }: ToggleProps) {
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
          singing && { borderColor: color },
          chosen && { backgroundColor: color },
        ]}
      >
        <Text
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.text, singing && { color }, chosen && styles.chosenText]}
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

const TOGGLE_WIDTH = 44;
const DISC_SIZE = 38;

const styles = StyleSheet.create({
  // Six pumpkins and All are wider than the list of a small phone held sideways.
  toggles: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
  },
  toggle: {
    width: TOGGLE_WIDTH,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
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
  text: { ...paperTheme.fonts.labelLarge, color: colors.moon },
  chosenText: { color: colors.night },
});
