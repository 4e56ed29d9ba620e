import type { Show } from '../../library/records/show';
import type { ScreenProps } from '../routes';
import { transportActions } from '../shared/projector/transportActions';
import { ProjectorView } from '../shared/ProjectorView';
import { useApp } from '../shared/useApp';
import { useShowPlayback } from '../shared/useShowPlayback';
import { useRecord } from '../shared/useStored';
import { ProjectedStage } from './ProjectedStage';

export function ProjectorScreen({ navigation, route }: ScreenProps<'Projector'>) {
  const show = useRecord(useApp().library.shows, route.params.showId);
  return show && <Projector show={show} onExit={() => navigation.goBack()} />;
}

function Projector({ show, onExit }: { show: Show; onExit: () => void }) {
  const playback = useShowPlayback(show);
  const { clock, playing } = playback;
  return (
    <ProjectorView
      cast={show}
      meterKey={show.id}
      playing={playing}
      actions={transportActions(playback)}
      onExit={onExit}
    >
      {(layout) => <ProjectedStage show={show} layout={layout} clock={clock} singing={playing} />}
    </ProjectorView>
  );
}
