import { CALIBRATION_HELP } from './help';
import { useOffset } from '../../components/playback/useOffset';
import { MAX_OFFSET_MS, MIN_OFFSET_MS } from '../../show/settings';
import { SliderField } from '../../ui/SliderField';

const STEP_MS = 10;

const formatOffset = (ms: number) => (ms > 0 ? `+${ms} ms` : `${ms} ms`);

export function OffsetField() {
  const { offsetMs, setOffset, speakerName } = useOffset();
  const title = speakerName ? `Offset for ${speakerName}` : CALIBRATION_HELP.offset.title;
  return (
    <SliderField
      help={{ ...CALIBRATION_HELP.offset, title }}
      value={offsetMs}
      min={MIN_OFFSET_MS}
      max={MAX_OFFSET_MS}
      step={STEP_MS}
      format={formatOffset}
      onChange={setOffset}
    />
  );
}
