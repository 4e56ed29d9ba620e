import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import type { License } from './readLicenses';
import { QuietText } from '../../ui/QuietText';
import { Tappable } from '../../ui/Tappable';
import { colors, space } from '../../ui/theme';

/** A name that unfolds to its license. That is in paragraphs, since iOS leaves a very tall text blank. */
export function LicenseRow({ name, license, paragraphs }: License) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Tappable role="button" aria-label={name} aria-expanded={open} onPress={() => setOpen(!open)}>
        <View style={styles.row}>
          <View style={styles.names}>
            <Text variant="bodyLarge">{name}</Text>
            <QuietText variant="bodySmall">{license}</QuietText>
          </View>
          <Icon source={open ? 'chevron-up' : 'chevron-down'} size={24} color={colors.mist} />
        </View>
      </Tappable>
      {open &&
        paragraphs.map((paragraph, index) => (
          <QuietText key={index} variant="bodyMedium" style={styles.paragraph}>
            {paragraph}
          </QuietText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  names: { flex: 1 },
  paragraph: { paddingHorizontal: space.l, paddingBottom: space.m },
});
