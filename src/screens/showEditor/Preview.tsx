import { useApp } from '../../components/app/useApp';
import { type Playback, usePlayback } from '../../components/playback/usePlayback';
import { useShowRange } from '../../components/playback/useShowRange';
import { useStagedShow } from '../../components/show/useStagedShow';
import { ShowStage } from '../../components/stage/ShowStage';
import { LoadingTransport, Transport } from '../../components/timeline/Transport';
import type { StagedShow } from '../../playback/showOnStage';
import type { Show } from '../../show/show';

interface Props {
  show: Show;
  onPressFace: (pumpkin: number) => void;
}

/** The stage and its timeline. Loading and playing render nothing outside them. */
export function Preview({ show, onPressFace }: Props) {
  const playback = usePlayback(useApp().performance);
  const staged = useStagedShow(show.id, (all) => (typeof all === 'object' ? all : null));

  return (
    <>
      <ShowStage
        show={show}
        getScore={staged && staged.getScore}
        clock={playback.clock}
        onPressFace={onPressFace}
      />
      {staged ? <ShowTransport staged={staged} playback={playback} /> : <LoadingTransport />}
    </>
  );
}

function ShowTransport({ staged, playback }: { staged: StagedShow; playback: Playback }) {
  const { show, analysis, cues } = staged;
  const range = useShowRange(staged);
  return (
    <Transport
      main
      playback={playback}
      analysis={analysis}
      cues={cues}
      range={show.range ? range : undefined}
    />
  );
}
