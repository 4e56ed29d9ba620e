import { useNavigation } from '@react-navigation/native';

import { MAKING_HELP } from './help';
import type { Navigation } from '../../screens/routes';
import { type Resolution, RESOLUTIONS } from '../../show/render';
import { ChoiceField } from '../../ui/ChoiceField';
import type { VideoLimits } from '../../unlock/limits';

interface Props {
  /** A locked one takes effect after a purchase. */
  wanted: Resolution;
  limits: VideoLimits;
  onChange: (wanted: Resolution) => void;
}

export function ResolutionField({ wanted, limits, onChange }: Props) {
  const { navigate } = useNavigation<Navigation>();
  const isLocked = (value: Resolution) => value > limits.maxResolution;
  const shown = isLocked(wanted) ? limits.maxResolution : wanted;
  const choices = RESOLUTIONS.map((value) => ({
    value,
    label: `${value}p`,
    icon: isLocked(value) ? 'lock-outline' : undefined,
  }));

  function choose(value: Resolution) {
    if (value !== shown) onChange(value);
    if (isLocked(value)) navigate('Unlock', { limit: 'video' });
  }

  return (
    <ChoiceField help={MAKING_HELP.resolution} choices={choices} value={shown} onChange={choose} />
  );
}
