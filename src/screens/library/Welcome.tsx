import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { QuietText } from '../../ui/QuietText';
import { MAX_LABEL_SCALE, space } from '../../ui/theme';
import { useSideways } from '../../ui/useSideways';

/** Held sideways it is shorter, which keeps the buttons under it in view. */
export function Welcome() {
  const sideways = useSideways();

  return (
    <View style={styles.welcome}>
      <Text
        variant={sideways ? 'headlineSmall' : 'headlineMedium'}
        role="heading"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.title}
      >
        Make your first singing pumpkin show
      </Text>
      {!sideways && (
        <QuietText variant="bodyLarge" style={styles.message}>
          Pick a song, and the pumpkins sing it.
        </QuietText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.s },
  title: { textAlign: 'center' },
  message: { textAlign: 'center' },
});
