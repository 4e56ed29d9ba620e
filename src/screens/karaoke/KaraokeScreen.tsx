import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { KARAOKE_HELP } from './help';
import { KaraokeProjector } from './KaraokeProjector';
import { SingButtons, type SingControls } from './SingButtons';
import { Teleprompter } from './Teleprompter';
import { useBacking } from './useBacking';
import { useApp } from '../../components/app/useApp';
import { CastFields } from '../../components/cast/CastFields';
import { LevelMeter } from '../../components/live/LevelMeter';
import { LiveStage } from '../../components/live/LiveStage';
import { MicrophoneBusy, MicrophoneDenied } from '../../components/live/MicrophoneProblems';
import { SavingPrompt } from '../../components/live/SavingPrompt';
import { useDiscardPrompt } from '../../components/live/useDiscardPrompt';
import { useLiveCast } from '../../components/live/useLiveCast';
import { useLiveFace } from '../../components/live/useLiveFace';
import { useSaveTake } from '../../components/live/useSaveTake';
import { useSingAlong } from '../../components/live/useSingAlong';
import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { KARAOKE_MINUTE } from '../../playback/freeMinutes';
import { MICROPHONE_RATE } from '../../services/microphone';
import { HelpButton } from '../../ui/HelpButton';
import { Note } from '../../ui/Note';
import { RoundButton } from '../../ui/RoundButton';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';

const TITLE = 'Karaoke';

export function KaraokeScreen({ navigation }: ScreenProps<'Karaoke'>) {
  const { freeMinutes } = useApp().performance;
  const [projecting, setProjecting] = useState(false);
  const { cast, changeCast } = useLiveCast(3);

  const chargeFreeMinute = (sungMs: number) => freeMinutes.charge(KARAOKE_MINUTE, sungMs);

  const { singAlong, status, startOver } = useSingAlong(chargeFreeMinute);
  const { backing } = singAlong;
  const { face, microphone } = useLiveFace((samples, isVoiced) => {
    // Projected pumpkins perform without a take too, and that is no more free than with one.
    if (projecting && isVoiced && singAlong.status() !== 'singing') {
      chargeFreeMinute((samples.length * 1000) / MICROPHONE_RATE);
    }
    singAlong.hear(samples);
  });
  const saving = useSaveTake(singAlong);
  const unsaved = status === 'singing' || (status !== 'ready' && !saving.song);
  const discard = useDiscardPrompt(singAlong, unsaved);
  const music = useBacking({ backing, askFirst: discard.ask, onChange: startOver });

  usePreventRemove(unsaved && !projecting, ({ data }) => {
    discard.ask(() => navigation.dispatch(data.action));
  });

  const controls: SingControls = {
    status,
    canSing: microphone === 'listening' && !music.loading,
    onSing: singAlong.sing,
    onPause: singAlong.pause,
    onStartOver: () => discard.ask(() => startOver(backing)),
  };

  function makeVideo() {
    const title = backing ? `${backing.title} (karaoke)` : 'My karaoke';
    saving.save({ title, cast, then: 'Render' });
  }

  function content() {
    if (microphone === 'denied') return <MicrophoneDenied title={TITLE} />;
    if (projecting) {
      const exit = () => setProjecting(false);
      return <KaraokeProjector cast={cast} face={face} controls={controls} onExit={exit} />;
    }
    return (
      <Screen
        title={TITLE}
        actions={
          <>
            <RoundButton
              icon="projector"
              label="Projector"
              // A take begun on the projector would be dropped when the backing arrived.
              disabled={music.loading}
              onPress={() => setProjecting(true)}
            />
            <HelpButton topic={KARAOKE_HELP.projector} />
            <FreeTimeLeft compact minuteId={KARAOKE_MINUTE} />
          </>
        }
        stage={
          <View>
            <LiveStage cast={cast} face={face} />
            <Teleprompter lines={music.lines} singAlong={singAlong} />
          </View>
        }
        footer={<SingButtons {...controls} onMakeVideo={makeVideo} />}
      >
        <LevelMeter face={face} singAlong={singAlong} />
        {microphone === 'busy' && <MicrophoneBusy />}
        {music.fields}
        <Note icon="headphones">
          Wear headphones to avoid feedback, so the pumpkins hear only you.
        </Note>
        <CastFields cast={cast} onChange={changeCast} />
      </Screen>
    );
  }

  return (
    <>
      {content()}
      {discard.prompt}
      {saving.underWay && <SavingPrompt {...saving.underWay} />}
    </>
  );
}
