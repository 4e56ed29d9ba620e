import { createContext, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';

import { useProjecting } from './Projecting';
import { RoundButton } from './RoundButton';
import { radius, space, TOUCH_SIZE } from './theme';

type Notify = (message: string) => void;

const NotifyContext = createContext<Notify | null>(null);
const NoticeContext = createContext('');

/** Shows one passing message at a time, over every screen but the projector, which has its own way. */
export function Notices({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState('');
  const projecting = useProjecting();
  const dismiss = () => setMessage('');
  return (
    <NotifyContext value={setMessage}>
      <NoticeContext value={message}>{children}</NoticeContext>
      <Snackbar
        key={message}
        visible={message !== ''}
        onDismiss={dismiss}
        wrapperStyle={projecting && styles.hidden}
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

/** The message that is up now, or an empty one. */
export function useNotice(): string {
  return use(NoticeContext);
}

const styles = StyleSheet.create({
  // It stays mounted, since it times the message.
  hidden: { display: 'none' },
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
