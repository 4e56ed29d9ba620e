import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { SingControls } from './SingButtons';
import { LiveStage } from '../../components/live/LiveStage';
import { ProjectorView } from '../../components/projector/ProjectorView';
import type { LiveFace } from '../../karaoke/voice/liveFace';
import { KARAOKE_MINUTE } from '../../playback/freeMinutes';
import type { Cast } from '../../show/newShow';
import type { Navigation } from '../routes';
import { ORDINARY, PROJECTED } from '../screenOptions';

interface Props {
  cast: Cast;
  face: SharedValue<LiveFace>;
  controls: SingControls;
  onExit: () => void;
}

/** A mode of the Karaoke screen and not a screen of its own, so that the song carries on into it. */
export function KaraokeProjector({ cast, face, controls, onExit }: Props) {
  const navigation = useNavigation<Navigation>();
  useEffect(() => {
    navigation.setOptions(PROJECTED);
    return () => navigation.setOptions(ORDINARY);
  }, [navigation]);

  const sing = { icon: 'microphone', label: 'Sing', onPress: controls.onSing, main: true };
  const pause = { icon: 'pause', label: 'Pause', onPress: controls.onPause, main: true };
  const startOver = { icon: 'replay', label: 'Start over', onPress: controls.onStartOver };
  const actions = {
    ready: [sing],
    singing: [pause, startOver],
    paused: [sing, startOver],
    finished: [startOver],
  };

  return (
    <ProjectorView
      cast={cast}
      minuteId={KARAOKE_MINUTE}
      actions={actions[controls.status]}
      onExit={onExit}
    >
      {(staging, aligning) => (
        <>
          <LiveStage fill cast={cast} face={face} staging={staging} />
          {!aligning && <OnSystemBack onBack={onExit} />}
        </>
      )}
    </ProjectorView>
  );
}

function OnSystemBack({ onBack }: { onBack: () => void }) {
  usePreventRemove(true, onBack);
  return null;
}
