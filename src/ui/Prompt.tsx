import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Button, Dialog, Portal, Text } from 'react-native-paper';

import { ScrollArea } from './ScrollArea';
import { colors, MAX_LABEL_SCALE, space, TOUCH_SIZE } from './theme';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  confirm?: { label: string; onPress: () => void; destructive?: boolean; disabled?: boolean };
  dismissLabel?: string;
  onDismiss: () => void;
}

/** A dialog, shown for as long as it is rendered. */
export function Prompt({
  title,
  message,
  children,
  confirm,
  dismissLabel = 'Cancel',
  onDismiss,
}: Props) {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" style={styles.fill}>
        <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
          <Dialog.Title maxFontSizeMultiplier={MAX_LABEL_SCALE}>{title}</Dialog.Title>
          <ScrollArea contentContainerStyle={styles.content}>
            {message && (
              <Text variant="bodyLarge" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
          </ScrollArea>
          <Dialog.Actions style={styles.actions}>
            <Button
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              contentStyle={styles.button}
              onPress={onDismiss}
            >
              {dismissLabel}
            </Button>
            {confirm && (
              <Button
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                contentStyle={styles.button}
                textColor={confirm.destructive ? colors.danger : colors.lantern}
                disabled={confirm.disabled}
                onPress={confirm.onPress}
              >
                {confirm.label}
              </Button>
            )}
          </Dialog.Actions>
        </Dialog>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { width: '88%', maxWidth: 480, maxHeight: '90%', alignSelf: 'center' },
  content: { paddingHorizontal: space.xl, gap: space.m },
  message: { color: colors.mist },
  actions: { flexWrap: 'wrap', paddingTop: space.m, paddingBottom: space.m },
  button: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
});
