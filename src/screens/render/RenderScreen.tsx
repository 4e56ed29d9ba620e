import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { RENDER_HELP } from './help';
import { LookFields } from './LookFields';
import { RangeWords } from './RangeWords';
import { RenderStage } from './RenderStage';
import { SceneFields } from './SceneFields';
import { useRangePlayback } from './useRangePlayback';
import { useApp } from '../../components/app/useApp';
import { useRecord, useSingle } from '../../components/app/useStored';
import { ReadyShow } from '../../components/show/ReadyShow';
import { useEyes } from '../../components/stage/useEyes';
import { usePorchPumpkins } from '../../components/stage/useStaging';
import { RangeFields } from '../../components/timeline/RangeFields';
import { Transport } from '../../components/timeline/Transport';
import { MakeVideoButton } from '../../components/video/MakeVideoButton';
import { ResolutionField } from '../../components/video/ResolutionField';
import { VideosButton } from '../../components/video/VideosButton';
import type { Span } from '../../lib/spans';
import { timedLines } from '../../lyrics/timedLines';
import type { StagedShow } from '../../playback/showOnStage';
import { DEFAULT_VIDEO_CHOICES, type VideoChoices } from '../../show/render';
import { ActionRow } from '../../ui/ActionRow';
import { More } from '../../ui/More';
import { Screen } from '../../ui/Screen';
import { videoLimits } from '../../unlock/limits';
import { requestFor, suggestedRange } from '../../video/choices';
import type { ScreenProps } from '../routes';

export function RenderScreen({ route }: ScreenProps<'Render'>) {
  const { unlock } = useApp();
  // So that a buyer who has just paid isn't offered the free limits.
  useEffect(() => void unlock.check(), [unlock]);

  return (
    <ReadyShow whole showId={route.params.showId} title="Render">
      {(staged) => <RenderForm {...staged} />}
    </ReadyShow>
  );
}

function RenderForm({ show, analysis, cues, staging }: StagedShow) {
  const { library, videoChoices } = useApp();
  const limits = videoLimits(useSingle(library.entitlement).fullUnlocked);
  const choices = useRecord(library.videoChoices, show.id) ?? {
    ...DEFAULT_VIDEO_CHOICES,
    id: show.id,
  };
  const direction = useRecord(library.directions, show.id);
  const porchPumpkins = usePorchPumpkins();
  const eyes = useEyes();
  const subject = useMemo(
    () => ({ show, analysis, direction, porchPumpkins, eyes }),
    [analysis, direction, eyes, porchPumpkins, show],
  );

  const lyrics = direction?.lyrics;
  const lines = useMemo(() => lyrics && timedLines(lyrics, analysis), [analysis, lyrics]);
  const suggested = useMemo(() => {
    const sung = lines ?? cues.filter(({ singers }) => singers.length > 0);
    return suggestedRange(show, analysis, sung, limits.maxDurationMs);
  }, [analysis, cues, limits.maxDurationMs, lines, show]);
  // The show may have been given a shorter song since its range was chosen.
  const settled =
    choices.range && choices.range.endMs <= analysis.durationMs ? choices.range : suggested;
  const request = requestFor(choices, settled, limits);
  const playback = useRangePlayback(request);
  // A new range casts the song again, so the preview waits for the finger to lift.
  const [dragged, setDragged] = useState<Span | null>(null);
  const range = dragged ?? settled;

  const hasScenery = choices.look !== 'projector';
  const choose = (changes: Partial<VideoChoices>) => videoChoices.choose(show.id, changes);

  function setRange(chosen: Span | null) {
    setDragged(null);
    choose({ range: chosen });
  }

  return (
    <Screen
      title="Render"
      actions={<VideosButton showId={show.id} />}
      stage={
        // A new photo is read afresh.
        <RenderStage
          key={choices.photoPickedAt}
          subject={subject}
          request={request}
          playback={playback}
        />
      }
      footer={<MakeVideoButton request={requestFor(choices, range, limits)} limits={limits} />}
    >
      <View>
        <Transport
          playback={playback}
          analysis={analysis}
          cues={cues}
          range={{ ...range, onChange: setRange, onDrag: setDragged }}
        />
        {lines && <RangeWords lines={lines} range={range} />}
      </View>
      <LookFields choices={choices} />
      <ResolutionField
        wanted={choices.resolution}
        limits={limits}
        onChange={(resolution) => choose({ resolution })}
      />
      <More
        help={RENDER_HELP.more}
        detail={hasScenery ? 'Title, names, start, end…' : 'Start and end'}
      >
        {hasScenery && (
          <SceneFields
            choices={choices}
            pumpkinCount={staging.faces.length}
            hasLyrics={!!lines}
            onChange={choose}
          />
        )}
        <RangeFields
          help={RENDER_HELP}
          range={range}
          songMs={analysis.durationMs}
          onChange={setRange}
        />
        {choices.range && (
          <ActionRow help={RENDER_HELP.bestPart} icon="restore" onPress={() => setRange(null)} />
        )}
      </More>
    </Screen>
  );
}
