import { CommonActions, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { GREETING_HELP } from './help';
import { LevelMeter } from '../../components/live/LevelMeter';
import { LiveStage } from '../../components/live/LiveStage';
import { MicrophoneDenied, MicrophoneNote } from '../../components/live/MicrophoneProblems';
import { SavingPrompt } from '../../components/live/SavingPrompt';
import { useDiscardQuestion } from '../../components/live/useDiscardQuestion';
import { useLiveCast } from '../../components/live/useLiveCast';
import { useLiveFace } from '../../components/live/useLiveFace';
import { useSaveTake } from '../../components/live/useSaveTake';
import { useSingAlong } from '../../components/live/useSingAlong';
import { ActionButton } from '../../ui/ActionButton';
import { Prompt } from '../../ui/Prompt';
import { RoundButton } from '../../ui/RoundButton';
import { Screen } from '../../ui/Screen';
import { colors, space } from '../../ui/theme';
import type { ScreenProps } from '../routes';

const TITLE = 'Record a greeting';
const MAX_GREETING_MS = 60_000;

const INVITATION = {
  heading: 'Lend it your voice',
  message: 'Try: “Welcome, brave visitors.\nTake one candy… if you dare!”',
};
const RECORDED = {
  heading: 'Got it!',
  message: 'Make a show of it to hear it back, add pumpkins and put it on the porch.',
};

export function GreetingScreen({ navigation, route }: ScreenProps<'Greeting'>) {
  const { cast } = useLiveCast(1);
  const { singAlong, status, startOver } = useSingAlong((_, atMs) => atMs >= MAX_GREETING_MS);
  const { face, microphone } = useLiveFace(singAlong);
  const saving = useSaveTake(singAlong);
  const unsaved = status !== 'ready' && !saving.song;
  const discard = useDiscardQuestion(singAlong, unsaved, startOver);
  usePreventRemove(unsaved, ({ data }) => discard.ask(() => navigation.dispatch(data.action)));

  // Once the show is made this screen steps out from under it, so that Back leads to the Library.
  const showIsMade = saving.song?.analysisState === 'ready';
  useEffect(() => {
    if (!showIsMade) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [navigation, route.key, showIsMade]);

  const recorded = status === 'paused' || status === 'finished';
  const { heading, message } = recorded ? RECORDED : INVITATION;
  const record =
    status === 'singing'
      ? { icon: 'stop', label: 'Stop', onPress: singAlong.pause }
      : {
          icon: 'microphone',
          label: 'Record',
          disabled: microphone !== 'listening',
          onPress: singAlong.sing,
        };

  const footer = recorded ? (
    <View style={styles.row}>
      <RoundButton
        emphasis="filled"
        icon="replay"
        label="Start over"
        onPress={() => discard.ask(startOver)}
      />
      <View style={styles.fill}>
        <ActionButton
          emphasis="main"
          icon="halloween"
          label="Make show"
          help={GREETING_HELP.makeShow}
          onPress={() => saving.save({ title: 'My greeting', cast })}
        />
      </View>
    </View>
  ) : (
    <ActionButton emphasis="main" help={GREETING_HELP.record} {...record} />
  );

  return (
    <>
      {microphone === 'denied' ? (
        <MicrophoneDenied title={TITLE} />
      ) : (
        <Screen title={TITLE} stage={<LiveStage cast={cast} face={face} />} footer={footer}>
          <LevelMeter face={face} singAlong={singAlong} />
          <MicrophoneNote status={microphone} />
          <View style={styles.words}>
            <Text variant="titleLarge" role="heading" style={styles.heading}>
              {status === 'singing' ? 'Recording…' : heading}
            </Text>
            <Text variant="bodyLarge" style={styles.message}>
              {message}
            </Text>
          </View>
        </Screen>
      )}
      {discard.question && <Prompt {...discard.question} />}
      {saving.underWay && <SavingPrompt {...saving.underWay} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fill: { flex: 1 },
  words: { flexGrow: 1, justifyContent: 'center', gap: space.s, paddingHorizontal: space.l },
  heading: { textAlign: 'center' },
  message: { textAlign: 'center', color: colors.mist },
});
