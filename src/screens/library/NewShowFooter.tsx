import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import { LIBRARY_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import type { ImportProgress } from '../../songs/importQueue';
import { ActionButton } from '../../ui/ActionButton';
import { ProgressLine } from '../../ui/ProgressLine';
import { QuietText } from '../../ui/QuietText';
import { space } from '../../ui/theme';

/** The New Show button, whose place an import takes while it runs. */
export function NewShowFooter() {
  const { imports } = useApp();
  const { isPicking } = useSyncExternalStore(imports.subscribe, imports.state);
  const progress = useSyncExternalStore(imports.onProgress, imports.progress);
  if (progress) return <Importing progress={progress} onCancel={imports.cancel} />;
  return (
    <ActionButton
      emphasis="main"
      icon="plus"
      label={isPicking ? 'Opening…' : 'New Show'}
      loading={isPicking}
      help={LIBRARY_HELP.newShow}
      onPress={() => imports.pickSongs('files')}
    />
  );
}

function Importing({ progress, onCancel }: { progress: ImportProgress; onCancel: () => void }) {
  const { name, label, number, count, done } = progress;
  return (
    <>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden />
        <View style={styles.words}>
          <Text variant="labelLarge" numberOfLines={1}>
            {name || 'Your file'}
          </Text>
          <QuietText variant="bodyMedium" numberOfLines={1} style={styles.step}>
            {count > 1 ? `${number} of ${count} · ${label}` : label}
          </QuietText>
        </View>
        <ActionButton label="Cancel" onPress={onCancel} />
      </View>
      <ProgressLine label="Importing" progress={done} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
  step: { fontVariant: ['tabular-nums'] },
});
