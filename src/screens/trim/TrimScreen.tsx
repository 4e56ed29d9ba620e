import { useNavigation } from '@react-navigation/native';

import { TRIM_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { usePlayback } from '../../components/playback/usePlayback';
import { useShowRange } from '../../components/playback/useShowRange';
import { ReadyShow } from '../../components/show/ReadyShow';
import { ShowStage } from '../../components/stage/ShowStage';
import { RangeFields } from '../../components/timeline/RangeFields';
import { Transport } from '../../components/timeline/Transport';
import type { StagedShow } from '../../playback/showOnStage';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';

const TITLE = 'Start and end';

export function TrimScreen({ route }: ScreenProps<'Trim'>) {
  return (
    <ReadyShow showId={route.params.showId} title={TITLE}>
      {(staged) => <Trim {...staged} />}
    </ReadyShow>
  );
}

function Trim({ show, analysis, cues, getScore }: StagedShow) {
  const navigation = useNavigation();
  const playback = usePlayback(useApp().performance);
  const range = useShowRange({ show, analysis });
  const songMs = analysis.durationMs;

  const stage = (
    <>
      <ShowStage show={show} getScore={getScore} clock={playback.clock} />
      <Transport main playback={playback} analysis={analysis} cues={cues} range={range} />
    </>
  );
  const footer = (
    <ButtonRow>
      <ActionButton
        label="Whole song"
        disabled={!show.range}
        onPress={() => range.onChange({ startMs: 0, endMs: songMs })}
      />
      <ActionButton label="Done" onPress={() => navigation.goBack()} />
    </ButtonRow>
  );

  return (
    <Screen
      title={TITLE}
      actions={<FreeTimeLeft minuteId={show.id} />}
      stage={stage}
      footer={footer}
    >
      <RangeFields help={TRIM_HELP} range={range} songMs={songMs} onChange={range.onChange} />
    </Screen>
  );
}
