import { useApp } from '../../components/app/useApp';
import { useRecord } from '../../components/app/useStored';
import { usePlayback } from '../../components/playback/usePlayback';
import { ProjectedStage } from '../../components/projector/ProjectedStage';
import { ProjectorView } from '../../components/projector/ProjectorView';
import { transportActions } from '../../components/projector/transportActions';
import type { Show } from '../../show/show';
import type { ScreenProps } from '../routes';

export function ProjectorScreen({ navigation, route }: ScreenProps<'Projector'>) {
  const show = useRecord(useApp().library.shows, route.params.showId);
  return show && <Projector show={show} onExit={() => navigation.goBack()} />;
}

function Projector({ show, onExit }: { show: Show; onExit: () => void }) {
  const playback = usePlayback(useApp().performance);
  return (
    <ProjectorView
      sync
      cast={show}
      minuteId={show.id}
      playing={playback.playing}
      actions={transportActions(playback)}
      onExit={onExit}
    >
      {(staging) => <ProjectedStage pumpkins={staging} playback={playback} />}
    </ProjectorView>
  );
}
