import { useApp } from '../../components/app/useApp';
import { useRecord } from '../../components/app/useStored';
import { usePlayback } from '../../components/playback/usePlayback';
import { ProjectedStage } from '../../components/projector/ProjectedStage';
import { ProjectorView } from '../../components/projector/ProjectorView';
import { playOrPause, restartAction } from '../../components/projector/transportActions';
import type { ScreenProps } from '../routes';

export function ProjectorScreen({ navigation, route }: ScreenProps<'Projector'>) {
  const { library, performance } = useApp();
  const show = useRecord(library.shows, route.params.showId);
  const playback = usePlayback(performance);
  if (!show) return null;

  function restart() {
    playback.seek(0);
    playback.play();
  }

  return (
    <ProjectorView
      sync
      cast={show}
      minuteId={show.id}
      playing={playback.playing}
      actions={[playOrPause(playback), restartAction(restart)]}
      onExit={() => navigation.goBack()}
    >
      {(staging) => <ProjectedStage pumpkins={staging} playback={playback} />}
    </ProjectorView>
  );
}
