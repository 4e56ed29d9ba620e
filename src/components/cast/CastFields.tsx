import { CAST_HELP } from './help';
import type { Cast } from '../../show/newShow';
import { type Energy, MAX_PUMPKINS, type ShareMode } from '../../show/show';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import { StepperField } from '../../ui/StepperField';
import { SwitchField } from '../../ui/SwitchField';
import { usePorchFor, usePorchPumpkins } from '../stage/useStaging';

const MODES: Choice<ShareMode>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'turns', label: 'Turns' },
  { value: 'together', label: 'Together' },
  { value: 'solo', label: 'Solo' },
];

const ENERGIES: Choice<Energy>[] = [
  { value: 'calm', label: 'Calm' },
  { value: 'lively', label: 'Lively' },
  { value: 'wild', label: 'Wild' },
];

interface Props {
  cast: Cast;
  onChange: (changes: Partial<Cast>) => void;
}

/** How many pumpkins sing, and how they share the song. */
export function CastFields({ cast, onChange }: Props) {
  const onPorch = usePorchFor(cast)?.faces.length;
  const most = onPorch ?? MAX_PUMPKINS;
  return (
    <>
      <StepperField
        help={onPorch ? CAST_HELP.singers : CAST_HELP.pumpkins}
        value={Math.min(cast.pumpkinCount, most)}
        format={(count) => (onPorch ? `${count} of ${onPorch}` : `${count}`)}
        min={1}
        max={most}
        onChange={(pumpkinCount) => onChange({ pumpkinCount })}
      />
      <ChoiceField
        help={CAST_HELP.shareMode}
        choices={MODES}
        value={cast.shareMode}
        onChange={(shareMode) => onChange({ shareMode })}
      />
    </>
  );
}

/** The rest of a cast's settings, which go under More. */
export function MoreCastFields({ cast, onChange }: Props) {
  const hasPorch = usePorchPumpkins() !== null;

  return (
    <>
      <ChoiceField
        help={CAST_HELP.energy}
        choices={ENERGIES}
        value={cast.energy}
        onChange={(energy) => onChange({ energy })}
      />
      {hasPorch && (
        <SwitchField
          help={CAST_HELP.ownFaces}
          value={cast.ownFaces}
          onChange={(ownFaces) => onChange({ ownFaces })}
        />
      )}
    </>
  );
}
