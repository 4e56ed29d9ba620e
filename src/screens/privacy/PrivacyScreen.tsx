import { StyleSheet, View } from 'react-native';

import { PRIVACY_STATEMENT } from './statement';
import { Passage } from '../../ui/Passage';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <View style={styles.statement}>
        {PRIVACY_STATEMENT.map((passage) => (
          <Passage key={passage.title} {...passage} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statement: { gap: space.xl, paddingBottom: space.xl },
});
