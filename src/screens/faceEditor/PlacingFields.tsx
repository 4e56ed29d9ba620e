import { FACE_HELP } from './help';
import { IN_ITS_SPOT, MAX_SCALE, MIN_SCALE, type Placing } from '../../show/pumpkin';
import { ActionButton } from '../../ui/ActionButton';
import { SliderField } from '../../ui/SliderField';

interface Props {
  placing: Placing;
  onChange: (changes: Partial<Placing>) => void;
}

/** Far enough to take a face from the middle of the stage to its edge. */
const OFFSET_RANGE = { min: -0.5, max: 0.5, step: 0.01 };

const percentOf = (share: number) => Math.round(100 * share);

function describeOffset(offset: number, less: string, more: string): string {
  const percent = percentOf(offset);
  return percent === 0 ? 'In place' : `${Math.abs(percent)}% ${percent < 0 ? less : more}`;
}

/** One face's size and position on the stage. */
export function PlacingFields({ placing, onChange }: Props) {
  const moved = [placing.scale - 1, placing.offsetX, placing.offsetY].some(
    (change) => percentOf(change) !== 0,
  );
  return (
    <>
      <SliderField
        help={FACE_HELP.size}
        min={MIN_SCALE}
        max={MAX_SCALE}
        step={0.05}
        value={placing.scale}
        format={(scale) => `${percentOf(scale)}%`}
        onChange={(scale) => onChange({ scale })}
      />
      <SliderField
        help={FACE_HELP.across}
        {...OFFSET_RANGE}
        value={placing.offsetX}
        format={(offset) => describeOffset(offset, 'left', 'right')}
        onChange={(offsetX) => onChange({ offsetX })}
      />
      <SliderField
        help={FACE_HELP.down}
        {...OFFSET_RANGE}
        value={placing.offsetY}
        format={(offset) => describeOffset(offset, 'up', 'down')}
        onChange={(offsetY) => onChange({ offsetY })}
      />
      <ActionButton
        label="Reset"
        icon="restore"
        help={FACE_HELP.reset}
        disabled={!moved}
        onPress={() => onChange(IN_ITS_SPOT)}
      />
    </>
  );
}
