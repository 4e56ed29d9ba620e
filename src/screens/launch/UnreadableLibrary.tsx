import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { UnreadableLibraryError } from '../../storage/library';
import { ActionButton } from '../../ui/ActionButton';
import { Explanation } from '../../ui/Explanation';
import { Prompt } from '../../ui/Prompt';
import { colors, MAX_CONTENT_WIDTH } from '../../ui/theme';

const MESSAGES = {
  newer: 'They were saved by a newer version of this app. Update the app to open them.',
  damaged: 'Nothing has been changed or deleted. Restart the phone and try again.',
};

interface Props {
  error: unknown;
  onRetry: () => void;
  onStartNew: () => void;
}

export function UnreadableLibrary({ error, onRetry, onStartNew }: Props) {
  const [asking, setAsking] = useState(false);
  const reason = error instanceof UnreadableLibraryError ? error.reason : 'damaged';
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Explanation
          icon="ghost-outline"
          title="Couldn't open your shows"
          message={MESSAGES[reason]}
        >
          <ActionButton emphasis="main" label="Try again" onPress={onRetry} />
          <ActionButton
            emphasis="plain"
            label="Start a new library"
            onPress={() => setAsking(true)}
          />
        </Explanation>
      </ScrollView>
      {asking && (
        <Prompt
          title="Start a new library?"
          message="Your old library is set aside on this phone. In Settings you can bring its songs back, open a backup, and restore the full version if you bought it."
          confirm={{ label: 'Start new', destructive: true, onPress: onStartNew }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  content: { flexGrow: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
