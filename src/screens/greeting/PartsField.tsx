import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { GREETING_HELP } from './help';
import { VOICE_ICONS } from './SpeakerFields';
import { FacePicture } from '../../components/stage/FacePicture';
import type { Part } from '../../greeting/parts';
import { formatTime } from '../../lib/formatTime';
import type { Face } from '../../show/pumpkin';
import { ActionButton } from '../../ui/ActionButton';
import { Field } from '../../ui/Field';
import { RoundButton } from '../../ui/RoundButton';
import { Tappable } from '../../ui/Tappable';
import { colors, radius, space, TOUCH_SIZE } from '../../ui/theme';

interface Props {
  parts: readonly Part[];
  chosen: number;
  faces: readonly Face[];
  onChoose: (index: number) => void;
  /** Left out when the greeting is as long as it can be. */
  onAdd?: () => void;
  onDelete: () => void;
}

export function PartsField({ parts, chosen, faces, onChoose, onAdd, onDelete }: Props) {
  return (
    <Field
      help={GREETING_HELP.parts}
      trailing={
        <>
          {onAdd && (
            <ActionButton emphasis="plain" icon="plus" label="Add a part" onPress={onAdd} />
          )}
          <RoundButton
            icon="delete-outline"
            label={`Delete part ${chosen + 1}`}
            onPress={onDelete}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={GREETING_HELP.parts.title} style={styles.parts}>
        {parts.map(({ pumpkin, voice, speech }, index) => {
          const face = faces[pumpkin - 1];
          const color = index === chosen ? colors.lantern : colors.mist;
          return (
            <Tappable
              key={index}
              borderless
              role="radio"
              aria-label={`Part ${index + 1}: pumpkin ${pumpkin}, ${voice}`}
              aria-checked={index === chosen}
              onPress={() => onChoose(index)}
              style={[styles.part, index === chosen && styles.chosen]}
            >
              <View style={styles.content}>
                {face && <FacePicture face={face} size={TOUCH_SIZE} />}
                <View style={styles.details}>
                  <Icon source={VOICE_ICONS[voice]} size={18} color={color} />
                  <Text variant="labelMedium" style={{ color }}>
                    {formatTime(Math.max(1000, speech.durationMs))}
                  </Text>
                </View>
              </View>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  part: {
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.stage,
  },
  chosen: { borderColor: colors.lantern },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    paddingLeft: space.xs,
  },
  details: { alignItems: 'center', paddingHorizontal: space.s },
});
