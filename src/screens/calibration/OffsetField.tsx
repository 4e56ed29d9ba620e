import { CALIBRATION_HELP } from './help';
import { useOffset } from '../../components/playback/useOffset';
import { MAX_OFFSET_MS, MIN_OFFSET_MS } from '../../show/settings';
import { SliderField } from '../../ui/SliderField';

const STEP_MS = 10;

const formatOffset = (ms: number) => (ms > 0 ? `+${ms} ms` : `${ms} ms`);

export function OffsetField() {
  const { offsetMs, setOffset } = useOffset();
  return (
    <SliderField
      help={CALIBRATION_HELP.offset}
      value={offsetMs}
      min={MIN_OFFSET_MS}
      max={MAX_OFFSET_MS}
      step={STEP_MS}
      format={formatOffset}
      onChange={setOffset}
    />
  );
}
