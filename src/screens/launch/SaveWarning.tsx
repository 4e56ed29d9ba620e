import { useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { ActionButton } from '../../ui/ActionButton';
import { useProjecting } from '../../ui/Projecting';
import { colors, space } from '../../ui/theme';

const RETRY_EVERY_MS = 5000;

/** Stays under every screen, and keeps trying, for as long as changes can't be saved. */
export function SaveWarning() {
  const { library } = useApp();
  const failed = useSingle(library.saveFailed);
  const projecting = useProjecting();
  // Another failure needs no handling: the warning stays.
  const retry = useCallback(() => void library.saved().catch(() => {}), [library]);

  useEffect(() => {
    if (!failed) return;
    const timer = setInterval(retry, RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [failed, retry]);

  // The projector says it beside its controls: a bar would light the porch and shrink the stage.
  if (!failed || projecting) return null;
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.warning}>
      <Icon source="content-save-alert-outline" size={24} color={colors.danger} />
      <Text variant="bodyMedium" role="alert" style={styles.text}>
        {"Your changes aren't saved yet. Free up some space before you close the app."}
      </Text>
      <ActionButton emphasis="plain" label="Save now" onPress={retry} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.l,
    paddingVertical: space.s,
    backgroundColor: colors.onDanger,
  },
  text: { flex: 1, color: colors.danger },
});
