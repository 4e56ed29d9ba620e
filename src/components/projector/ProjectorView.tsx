import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type Align, type Alignment, startAligning } from './alignment';
import { AlignMode } from './AlignMode';
import { Controls, type ProjectorAction } from './Controls';
import { ProjectorHelp } from './ProjectorHelp';
import { useControls } from './useControls';
import type { Navigation } from '../../screens/routes';
import type { Layout } from '../../show/layout';
import type { Show } from '../../show/show';
import { lineUp, projectorLayout } from '../../stage/layout';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { colors } from '../../ui/theme';
import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';

interface Props {
  /** A show, or just the pumpkins of a live performance. */
  cast: Show | Pick<Show, 'pumpkins' | 'pumpkinCount'>;
  minuteId: string;
  playing?: boolean;
  /** Turn off to let the phone sleep. */
  awake?: boolean;
  caption?: string;
  actions: ProjectorAction[];
  onAlign?: () => void;
  onExit: () => void;
  /** Draws the full-screen stage. */
  children: (layout: Layout, aligning: boolean) => ReactNode;
}

/** Black but for the faces. Everything else, the free time too, comes and goes with a tap. */
export function ProjectorView(props: Props) {
  const { cast, playing = true, awake = true, onAlign, children } = props;
  const { library, services } = useApp();
  const navigation = useNavigation<Navigation>();
  const controls = useControls(playing);
  const [helpOpen, setHelpOpen] = useState(false);
  const [alignment, setAlignment] = useState<Alignment>();
  const align = useCallback<Align>((step) => setAlignment((now) => now && step(now)), []);

  const { pumpkins, pumpkinCount } = cast;
  const show = 'id' in cast ? cast : undefined;
  const stageLayout = show?.stageLayout ?? null;
  const porchLayout = useSingle(library.porch).layout;
  const layout = useMemo(
    () => projectorLayout({ pumpkins, pumpkinCount, stageLayout }, porchLayout),
    [porchLayout, pumpkinCount, pumpkins, stageLayout],
  );

  useEffect(() => (awake ? services.system.keepAwake() : undefined), [awake, services]);

  function openAlign() {
    onAlign?.();
    setAlignment(startAligning(layout));
  }

  function closeAlign() {
    setAlignment(undefined);
    controls.welcomeBack();
  }

  const actions = [...props.actions, { icon: 'crop-free', label: 'Align', onPress: openAlign }];
  // A live voice has no recorded sound to be matched to.
  if (show) {
    const onPress = () => navigation.navigate('Calibration');
    actions.push({ icon: 'metronome', label: 'Sync', onPress });
  }

  return (
    <View style={styles.screen}>
      {children(alignment?.layout ?? layout, alignment !== undefined)}
      {alignment ? (
        <AlignMode
          show={show}
          linedUp={lineUp(pumpkins, pumpkinCount)}
          porchLayout={porchLayout && projectorLayout({ ...cast, stageLayout: null }, porchLayout)}
          alignment={alignment}
          align={align}
          onClose={closeAlign}
        />
      ) : (
        <Pressable
          role="button"
          aria-label={controls.visible ? 'Hide controls' : 'Show controls'}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => controls.toggle('screenReader')}
          onPress={ignoringDoubleTaps(() => controls.toggle('tap'))}
          style={StyleSheet.absoluteFill}
        />
      )}
      {controls.visible && !alignment && (
        <Controls
          minuteId={props.minuteId}
          caption={props.caption}
          actions={actions}
          onAnyAction={controls.prolong}
          onHelp={() => setHelpOpen(true)}
          onExit={props.onExit}
        />
      )}
      {helpOpen && <ProjectorHelp onDismiss={() => setHelpOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
});
