import { createContext, type ReactNode, use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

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
        onIconPress={dismiss}
        iconAccessibilityLabel="Dismiss"
        style={styles.notice}
      >
        {message}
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
});
