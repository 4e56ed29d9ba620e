import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { RoundButton } from '../../ui/RoundButton';
import { colors, radius, space, TOUCH_SIZE } from '../../ui/theme';

interface Props {
  search: string;
  onChange: (search: string) => void;
  onClose: () => void;
}

export function SearchField({ search, onChange, onClose }: Props) {
  return (
    <View style={styles.field}>
      <Icon source="magnify" size={24} color={colors.mist} />
      <TextInput
        aria-label="Name, song or artist"
        placeholder="Name, song or artist"
        placeholderTextColor={colors.mist}
        selectionColor={colors.lantern}
        keyboardAppearance="dark"
        returnKeyType="search"
        autoCorrect={false}
        autoFocus
        disableFullscreenUI
        value={search}
        onChangeText={onChange}
        style={styles.input}
      />
      <RoundButton icon="close" label="Stop searching" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: space.l,
    marginBottom: space.s,
    paddingLeft: space.l,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    fontSize: 16,
    color: colors.moon,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
