import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Appbar } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, MAX_CONTENT_WIDTH, space } from './theme';

interface Props {
  title: string;
  /** Buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Stays in view while the rest scrolls: above it, or beside it on a phone held sideways. */
  stage?: ReactNode;
  /** The main action, kept within reach of a thumb. */
  footer?: ReactNode;
  /** Turn off when the content is a list, which scrolls by itself. */
  scrolls?: boolean;
  canGoBack?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  stage,
  footer,
  scrolls = true,
  canGoBack = true,
  children,
}: Props) {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const sideways = width > height;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Appbar.Header mode="small" style={sideways && styles.lowBar}>
        {canGoBack && (
          <Appbar.BackAction accessibilityLabel="Back" onPress={() => navigation.goBack()} />
        )}
        <Appbar.Content title={title} titleMaxFontSizeMultiplier={1.3} />
        {actions}
      </Appbar.Header>
      <SafeAreaView
        edges={['left', 'right', 'bottom']}
        style={[styles.fill, sideways && styles.row]}
      >
        {stage && <View style={[styles.stage, sideways && styles.stageBeside]}>{stage}</View>}
        <View style={styles.fill}>
          {scrolls ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.column, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.column, styles.fill]}>{children}</View>
          )}
          {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  lowBar: { height: 48 },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { paddingHorizontal: space.l, paddingBottom: space.s, gap: space.s },
  stageBeside: { width: '47%', paddingRight: 0, justifyContent: 'center' },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, paddingHorizontal: space.l, paddingVertical: space.s, gap: space.m },
  footer: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
});
