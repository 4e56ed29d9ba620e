import type { Show } from '../../library/records/show';
import { ProjectedStage } from '../common/projector/ProjectedStage';
import type { ScreenProps } from '../routes';
import { transportActions } from '../common/projector/transportActions';
import { ProjectorView } from '../common/projector/ProjectorView';
import { useApp } from '../common/useApp';
import { useShowPlayback } from '../common/playback/useShowPlayback';
import { useRecord } from '../common/useStored';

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
