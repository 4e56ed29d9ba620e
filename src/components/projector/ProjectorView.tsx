import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Align, type Alignment, startAligning } from './alignment';
import { AlignMode } from './AlignMode';
import { Controls } from './Controls';
import { ProjectedStage } from './ProjectedStage';
import { type Question, QuestionBar } from './QuestionBar';
import { SyncMode } from './SyncMode';
import type { ProjectorAction } from './ToolButton';
import { useUnlockQuestion } from './useUnlockQuestion';
import type { Show } from '../../show/show';
import type { Staging } from '../../stage/staging';
import { useMarkProjecting } from '../../ui/Projecting';
import { colors } from '../../ui/theme';
import { useApp } from '../app/useApp';
import { useStaging } from '../stage/useStaging';

interface Props {
  /** A show, or just the pumpkins of a live performance. */
  cast: Pick<Show, 'pumpkins' | 'pumpkinCount' | 'oldAlignment'>;
  minuteId: string;
  playing?: boolean;
  /** Turn off to let the phone sleep. */
  awake?: boolean;
  /** Offers Sync. A live voice has no recorded sound to be matched to. */
  sync?: boolean;
  caption?: string;
  /** Takes the controls' place until it is answered. A `<Prompt>` would light the porch. */
  question?: Question;
  actions: ProjectorAction[];
  /** What a tap on the bare stage does, if not bring up the controls. */
  onTap?: () => void;
  onExit: () => void;
  /** Draws the full-screen stage. */
  children: (staging: Staging, state: { aligning: boolean; atFreeLimit: boolean }) => ReactNode;
}

/** Black but for the faces. Whatever else it shows lands on the porch, so that is dim and brief. */
export function ProjectorView(props: Props) {
  const { cast, playing = true, awake = true, children } = props;
  const { system } = useApp().services;
  const staging = useStaging({ ...cast, ownFaces: false });
  const unlockQuestion = useUnlockQuestion();
  const [syncing, setSyncing] = useState(false);
  const [alignment, setAlignment] = useState<Alignment>();
  const align = useCallback<Align>((step) => setAlignment((now) => now && step(now)), []);

  const inFront = useIsFocused();
  useMarkProjecting(inFront);
  useEffect(() => (awake && inFront ? system.keepAwake() : undefined), [awake, inFront, system]);

  function stage() {
    if (syncing) return null;
    const atFreeLimit = unlockQuestion !== undefined;
    if (!alignment) return children(staging, { aligning: false, atFreeLimit });
    const { faces, layout } = alignment;
    // What is playing has no poses for a pumpkin that hasn't been saved yet.
    if (faces.length !== staging.faces.length) return <ProjectedStage pumpkins={alignment} />;
    return children({ ...staging, faces, layout }, { aligning: true, atFreeLimit });
  }

  function controls() {
    if (syncing) return <SyncMode staging={staging} onClose={() => setSyncing(false)} />;
    if (alignment) {
      return (
        <AlignMode
          alignment={alignment}
          align={align}
          oldAlignment={cast.oldAlignment}
          onClose={() => setAlignment(undefined)}
        />
      );
    }
    const question = props.question ?? unlockQuestion;
    if (question) return <QuestionBar layout={staging.layout} question={question} />;

    const actions = [
      { icon: 'close', label: 'Exit', onPress: props.onExit },
      ...props.actions,
      { icon: 'crop-free', label: 'Align', onPress: () => setAlignment(startAligning(staging)) },
      ...(props.sync
        ? [{ icon: 'metronome', label: 'Sync', onPress: () => setSyncing(true) }]
        : []),
    ];
    return (
      <Controls
        layout={staging.layout}
        minuteId={props.minuteId}
        playing={playing}
        caption={props.caption}
        actions={actions}
        onTap={props.onTap}
      />
    );
  }

  return (
    <View style={styles.screen}>
      {stage()}
      {controls()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
});
