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
  const { clock, playing } = playback;
  return (
    <ProjectorView
      sync
      cast={show}
      minuteId={show.id}
      playing={playing}
      actions={transportActions(playback)}
      onExit={onExit}
    >
      {(staging) => <ProjectedStage staging={staging} clock={clock} playing={playing} />}
    </ProjectorView>
  );
}
