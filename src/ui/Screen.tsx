import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ignoringDoubleTaps } from './doubleTaps';
import { ScrollArea } from './ScrollArea';
import { colors, MAX_CONTENT_WIDTH, space, TOUCH_SIZE } from './theme';
import { useSideways } from './useSideways';

/** At the usual text size. With less, a fixed stage would crowd out the controls. */
const LEAST_HEIGHT_FOR_FIXED_STAGE = 480;

/** The most at which the app's name still fits a small phone's bar. */
const MAX_TITLE_SCALE = 1.15;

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
  const { height, fontScale } = useWindowDimensions();
  const sideways = useSideways();
  const stageScrolls = scrolls && !sideways && height < LEAST_HEIGHT_FOR_FIXED_STAGE * fontScale;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Appbar.Header mode="small" style={sideways && styles.lowBar}>
        {canGoBack && (
          <Appbar.BackAction
            accessibilityLabel="Back"
            onPress={ignoringDoubleTaps(() => navigation.goBack())}
            style={styles.back}
          />
        )}
        <Appbar.Content title={title} titleMaxFontSizeMultiplier={MAX_TITLE_SCALE} />
        {actions}
      </Appbar.Header>
      <SafeAreaView
        edges={['left', 'right', 'bottom']}
        style={[styles.fill, sideways && styles.row]}
      >
        {stage && !stageScrolls && (
          <View style={[styles.stage, sideways && styles.stageBeside]}>{stage}</View>
        )}
        <View style={styles.fill}>
          {scrolls ? (
            <ScrollArea contentContainerStyle={[styles.column, styles.content]}>
              {stageScrolls && stage}
              {children}
            </ScrollArea>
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
  back: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2, margin: 0 },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { paddingHorizontal: space.l, paddingBottom: space.s, gap: space.s },
  stageBeside: { width: '47%', paddingRight: space.m, justifyContent: 'center' },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, paddingHorizontal: space.l, paddingVertical: space.s, gap: space.m },
  footer: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    gap: space.s,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
