import { createContext, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';

import { RoundButton } from './RoundButton';
import { radius, space, TOUCH_SIZE } from './theme';

type Notify = (message: string) => void;

const NotifyContext = createContext<Notify | null>(null);

/** Shows one passing message at a time, over every screen. */
export function Notices({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState('');
  const dismiss = () => setMessage('');
  return (
    <NotifyContext value={setMessage}>
      {children}
      <Snackbar
        key={message}
        visible={message !== ''}
        onDismiss={dismiss}
        style={styles.notice}
        contentStyle={styles.content}
      >
        {/* Paper's own close button is smaller than a thumb. */}
        <View style={styles.row}>
          <Text variant="bodyMedium" style={styles.message}>
            {message}
          </Text>
          <RoundButton icon="close" label="Dismiss" onPress={dismiss} />
        </View>
      </Snackbar>
    </NotifyContext>
  );
}

export function useNotify(): Notify {
  const notify = use(NotifyContext);
  if (!notify) throw new Error('useNotify must be called inside <Notices>');
  return notify;
}

const styles = StyleSheet.create({
  // High enough to leave a screen's main action free.
  notice: {
    marginBottom: TOUCH_SIZE + space.xxl,
    marginHorizontal: space.l,
    borderRadius: radius.small,
  },
  content: { marginVertical: 0, marginHorizontal: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, marginVertical: space.m, marginLeft: space.l },
});
