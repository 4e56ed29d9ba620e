import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Appbar, Text } from 'react-native-paper';
import { useSharedValue } from 'react-native-reanimated';

import { ChorusStage } from './ChorusStage';
import { contractChecks } from './contractChecks';
import { lineOf, reportOf, summaryOf } from './report';
import { type Check, type Result, runChecks } from './runChecks';
import { CHORUS, showChecks } from './showChecks';
import { wait } from './wait';
import type { Score } from '../../src/choreography/score';
import type { DeviceServices } from '../../src/services';
import { ActionButton } from '../../src/ui/ActionButton';
import { Passage } from '../../src/ui/Passage';
import { Screen } from '../../src/ui/Screen';
import { colors } from '../../src/ui/theme';

interface Props {
  /** With a scratch database. */
  services: DeviceServices;
  onClose(): void;
}

export function CheckScreen({ services, onClose }: Props) {
  const [checks, setChecks] = useState<Check[]>();
  const [results, setResults] = useState<Result[]>([]);
  const [score, setScore] = useState<Score>();
  const frameCount = useSharedValue(0);
  const running = checks?.[results.length];

  async function drawChorus(toDraw: Score) {
    setScore(toDraw);
    await wait(CHORUS.endMs - CHORUS.startMs);
    setScore(undefined);
    return frameCount.get();
  }

  async function start() {
    const all = [...contractChecks(services), ...showChecks(services, drawChorus)];
    setChecks(all);
    await services.microphone.askPermission();
    const letSleep = services.system.keepAwake();
    await runChecks(services, all, (result) => setResults((earlier) => [...earlier, result]));
    letSleep();
  }

  const share = () => services.sharing.shareText(reportOf(results));
  const action = checks
    ? { label: 'Share the report', run: share }
    : { label: 'Start', run: start };

  return (
    <Screen
      title="Check this phone"
      canGoBack={false}
      actions={
        !running && <Appbar.Action icon="close" accessibilityLabel="Close" onPress={onClose} />
      }
      stage={score && <ChorusStage score={score} frameCount={frameCount} />}
      footer={
        <ActionButton
          label={action.label}
          emphasis="main"
          onPress={() => void action.run().catch(console.warn)}
        />
      }
    >
      {checks ? (
        <Passage title={summaryOf(results)} body={running ? `${running.name}…` : 'Finished.'} />
      ) : (
        <Passage
          title="Keep the app open"
          body="This tries storage, codecs, models, the speaker, the microphone and drawing. It leaves the library alone."
        />
      )}
      {[...results].reverse().map((result) => (
        <Text key={result.name} selectable style={result.passed ? styles.passed : styles.failed}>
          {lineOf(result)}
        </Text>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  passed: { color: colors.mist },
  failed: { color: colors.danger },
});
