import { useApp } from '../../components/app/useApp';
import { usePlayback } from '../../components/playback/usePlayback';
import { useShowRange } from '../../components/playback/useShowRange';
import { ShowStage } from '../../components/stage/ShowStage';
import { Transport } from '../../components/timeline/Transport';
import type { StagedShow } from '../../playback/showOnStage';

interface Props {
  staged: StagedShow;
  onPressFace: (pumpkin: number) => void;
}

/** The stage and its timeline. Playing, or dragging a handle, renders nothing outside them. */
export function Preview({ staged, onPressFace }: Props) {
  const { show, analysis, cues } = staged;
  const playback = usePlayback(useApp().performance);
  const range = useShowRange(staged);

  return (
    <>
      <ShowStage staged={staged} clock={playback.clock} onPressFace={onPressFace} />
      <Transport
        main
        playback={playback}
        analysis={analysis}
        cues={cues}
        range={show.range ? range : undefined}
      />
    </>
  );
}
