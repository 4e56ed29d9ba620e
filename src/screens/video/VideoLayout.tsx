import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { VideoFrame } from '../../components/video/VideoFrame';
import type { Aspect } from '../../show/render';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { useSideways } from '../../ui/useSideways';

interface Props {
  aspect: Aspect;
  picture: (width: number) => ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen that gives a video all the room that its few controls leave. */
export function VideoLayout({ aspect, picture, actions, children }: Props) {
  const sideways = useSideways();
  return (
    <Screen title="Video" actions={actions} scrolls={false}>
      <View style={[styles.layout, sideways && styles.sideways]}>
        <VideoFrame aspect={aspect}>{picture}</VideoFrame>
        <ScrollView
          style={[styles.panel, sideways && styles.panelBeside]}
          contentContainerStyle={styles.controls}
        >
          {children}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: space.l, paddingHorizontal: space.l, paddingBottom: space.m },
  sideways: { flexDirection: 'row' },
  // It reaches into the margin, or it would clip the help buttons that hang there.
  panel: { flexGrow: 0, marginRight: -space.m },
  panelBeside: { width: '42%', minWidth: 280 },
  controls: { flexGrow: 1, justifyContent: 'center', gap: space.m, paddingRight: space.m },
});
