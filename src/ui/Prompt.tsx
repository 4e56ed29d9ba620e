import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';

import { ignoringDoubleTaps } from './doubleTaps';
import { QuietText } from './QuietText';
import { ScrollArea } from './ScrollArea';
import { colors, MAX_LABEL_SCALE, space, TOUCH_SIZE } from './theme';

const WIDTH_SHARE = 0.88;
const MAX_WIDTH = 480;

/** A keyboard leaves less than this of a phone held sideways, and the field needs the title's room. */
const LEAST_HEIGHT_FOR_TITLE = 260;

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  confirm?: { label: string; onPress: () => void; destructive?: boolean; disabled?: boolean };
  dismissLabel?: string;
  /** For a dialog whose dismissal would throw away work that is under way. */
  ignoresTapsOutside?: boolean;
  onDismiss: () => void;
}

/** A dialog, shown for as long as it is rendered. */
export function Prompt({
  title,
  message,
  children,
  confirm,
  dismissLabel = 'Cancel',
  ignoresTapsOutside = false,
  onDismiss,
}: Props) {
  const width = Math.min(WIDTH_SHARE * useWindowDimensions().width, MAX_WIDTH);
  const [room, setRoom] = useState(Infinity);
  const button = { maxFontSizeMultiplier: MAX_LABEL_SCALE, contentStyle: styles.button };
  const dismiss = ignoringDoubleTaps(onDismiss);

  return (
    <Portal>
      <KeyboardAvoidingView
        testID="prompt"
        behavior="height"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        style={styles.fill}
      >
        <Dialog
          visible
          dismissable={!ignoresTapsOutside}
          dismissableBackButton
          onDismiss={dismiss}
          style={[styles.dialog, { width }]}
        >
          {room >= LEAST_HEIGHT_FOR_TITLE && (
            <Dialog.Title maxFontSizeMultiplier={MAX_LABEL_SCALE}>{title}</Dialog.Title>
          )}
          <ScrollArea contentContainerStyle={styles.content}>
            {message && <QuietText variant="bodyLarge">{message}</QuietText>}
            {children}
          </ScrollArea>
          <Dialog.Actions style={styles.actions}>
            <Button {...button} onPress={dismiss}>
              {dismissLabel}
            </Button>
            {confirm && (
              <Button
                {...button}
                textColor={confirm.destructive ? colors.danger : colors.lantern}
                disabled={confirm.disabled}
                onPress={ignoringDoubleTaps(confirm.onPress)}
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
  // On iOS a dialog is two nested views. Paper gives any maximum size to the inner one alone.
  dialog: { flexShrink: 1, maxHeight: '100%', marginVertical: space.l, alignSelf: 'center' },
  content: { paddingHorizontal: space.xl, gap: space.m },
  actions: { flexWrap: 'wrap', paddingTop: space.m, paddingBottom: space.m },
  button: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
});
