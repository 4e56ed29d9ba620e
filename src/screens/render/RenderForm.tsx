import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EarlierVideos } from './EarlierVideos';
import { RENDER_HELP } from './help';
import { MakeVideoButton } from './MakeVideoButton';
import { RenderStage } from './RenderStage';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { RangeFields } from '../../components/timeline/RangeFields';
import { LOOK_NAMES, ASPECT_NAMES } from '../../components/video/videoNames';
import type { ScoredShow } from '../../playback/showOnStage';
import {
  type Look,
  LOOKS,
  type Resolution,
  RESOLUTIONS,
  type Aspect,
  ASPECTS,
} from '../../show/render';
import { ChoiceField } from '../../ui/ChoiceField';
import { Screen } from '../../ui/Screen';
import { videoLimits } from '../../unlock/limits';
import { suggestedRange } from '../../video/request';
import type { Navigation } from '../routes';

const LOOK_CHOICES = LOOKS.map((value) => ({ value, label: LOOK_NAMES[value] }));
const ASPECT_CHOICES = ASPECTS.map((value) => ({ value, label: ASPECT_NAMES[value] }));

export function RenderForm(scored: ScoredShow) {
  const { show, analysis } = scored;
  const { navigate } = useNavigation<Navigation>();
  const limits = videoLimits(useSingle(useApp().library.entitlement).fullUnlocked);
  const [look, setLook] = useState<Look>('porch');
  const [aspect, setAspect] = useState<Aspect>('landscape');
  const [range, setRange] = useState(() => suggestedRange(analysis, limits));
  // A locked choice is remembered, and takes effect after a purchase.
  const [wanted, setWanted] = useState<Resolution>(limits.maxResolution);

  const isLocked = (value: Resolution) => value > limits.maxResolution;
  const resolution = isLocked(wanted) ? limits.maxResolution : wanted;
  const resolutionChoices = RESOLUTIONS.map((value) => ({
    value,
    label: `${value}p`,
    icon: isLocked(value) ? 'lock-outline' : undefined,
  }));

  function chooseResolution(value: Resolution) {
    setWanted(value);
    if (isLocked(value)) navigate('Unlock', { limit: 'video' });
  }

  return (
    <Screen
      title="Render"
      actions={<EarlierVideos showId={show.id} />}
      stage={
        <RenderStage
          {...scored}
          look={look}
          aspect={aspect}
          range={{ ...range, onChange: setRange }}
        />
      }
      footer={
        <MakeVideoButton
          request={{ showId: show.id, look, aspect, resolution, ...range }}
          limits={limits}
        />
      }
    >
      <ChoiceField help={RENDER_HELP.look} choices={LOOK_CHOICES} value={look} onChange={setLook} />
      <ChoiceField
        help={RENDER_HELP.aspect}
        choices={ASPECT_CHOICES}
        value={aspect}
        onChange={setAspect}
      />
      <RangeFields
        help={RENDER_HELP}
        range={range}
        songMs={analysis.durationMs}
        onChange={setRange}
      />
      <ChoiceField
        help={RENDER_HELP.resolution}
        choices={resolutionChoices}
        value={resolution}
        onChange={chooseResolution}
      />
    </Screen>
  );
}
