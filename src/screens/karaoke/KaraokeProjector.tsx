import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { SingControls } from './SingButtons';
import { LiveStage } from '../../components/live/LiveStage';
import type { LiveCast } from '../../components/live/useLiveCast';
import { ProjectorView } from '../../components/projector/ProjectorView';
import type { LiveFace } from '../../karaoke/voice/liveFace';
import type { Navigation } from '../routes';
import { ORDINARY, PROJECTED } from '../screenOptions';

export const KARAOKE_METER = 'karaoke';

interface Props {
  cast: LiveCast;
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
      meterKey={KARAOKE_METER}
      actions={actions[controls.status]}
      onExit={onExit}
    >
      {(layout, aligning) => (
        <>
          <LiveStage fill cast={cast} face={face} layout={layout} />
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
