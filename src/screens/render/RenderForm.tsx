import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Analysis } from '../../analysis/types';
import {
  type Look,
  LOOKS,
  type Resolution,
  RESOLUTIONS,
  type Shape,
  SHAPES,
} from '../../library/records/render';
import type { Show } from '../../library/records/show';
import { ChoiceField } from '../../ui/ChoiceField';
import { Screen } from '../../ui/Screen';
import { videoLimits } from '../../unlock/limits';
import { suggestedRange } from '../../video/request';
import type { Navigation } from '../routes';
import { useApp } from '../common/useApp';
import { useSingle } from '../common/useStored';
import { LOOK_NAMES, SHAPE_NAMES } from '../common/video/videoNames';
import { EarlierVideos } from './EarlierVideos';
import { RENDER_HELP } from './help';
import { MakeVideoButton } from './MakeVideoButton';
import { RangeFields } from './RangeFields';
import { RenderStage } from './RenderStage';

const LOOK_CHOICES = LOOKS.map((value) => ({ value, label: LOOK_NAMES[value] }));
const SHAPE_CHOICES = SHAPES.map((value) => ({ value, label: SHAPE_NAMES[value] }));

export function RenderForm({ show, analysis }: { show: Show; analysis: Analysis }) {
  const { navigate } = useNavigation<Navigation>();
  const limits = videoLimits(useSingle(useApp().library.entitlement).fullUnlocked);
  const [look, setLook] = useState<Look>('porch');
  const [shape, setShape] = useState<Shape>('landscape');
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
          show={show}
          analysis={analysis}
          look={look}
          shape={shape}
          range={{ ...range, onChange: setRange }}
        />
      }
      footer={
        <MakeVideoButton
          request={{ showId: show.id, look, shape, resolution, ...range }}
          limits={limits}
        />
      }
    >
      <ChoiceField help={RENDER_HELP.look} choices={LOOK_CHOICES} value={look} onChange={setLook} />
      <ChoiceField
        help={RENDER_HELP.shape}
        choices={SHAPE_CHOICES}
        value={shape}
        onChange={setShape}
      />
      <RangeFields range={range} songMs={analysis.durationMs} onChange={setRange} />
      <ChoiceField
        help={RENDER_HELP.resolution}
        choices={resolutionChoices}
        value={resolution}
        onChange={chooseResolution}
      />
    </Screen>
  );
}
