import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { EDITOR_HELP } from './help';
import { FacePicture } from '../../components/stage/FacePicture';
import { useStaging } from '../../components/stage/useStaging';
import type { Show } from '../../show/show';
import { Field } from '../../ui/Field';
import { Tappable } from '../../ui/Tappable';
import { colors, radius, singerColor, space, TOUCH_SIZE } from '../../ui/theme';

interface Props {
  show: Show;
  onPressFace: (pumpkin: number) => void;
}

/** Each face over its number, in the color that marks its lines on the timeline. */
export function FacesField({ show, onPressFace }: Props) {
  const { faces } = useStaging(show);
  return (
    <Field help={EDITOR_HELP.faces}>
      <View style={styles.row}>
        {faces.map((face, index) => {
          const pumpkin = index + 1;
          return (
            <Tappable
              key={pumpkin}
              borderless
              role="button"
              aria-label={`Carve pumpkin ${pumpkin}`}
              onPress={() => onPressFace(pumpkin)}
              style={styles.face}
            >
              <>
                <FacePicture face={face} size={TOUCH_SIZE} />
                <Text variant="labelMedium" style={{ color: singerColor(pumpkin) }}>
                  {pumpkin}
                </Text>
              </>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  face: {
    flexGrow: 1,
    maxWidth: 72,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.stage,
  },
});
