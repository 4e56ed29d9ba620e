import { MAX_OFFSET_MS } from '../../library/records/settings';
import { SliderField } from '../../ui/SliderField';
import { useApp } from '../common/useApp';
import { useSingle } from '../common/useStored';
import { CALIBRATION_HELP } from './help';

const STEP_MS = 10;

const formatOffset = (ms: number) => (ms > 0 ? `+${ms} ms` : `${ms} ms`);

export function OffsetField() {
  const { settings } = useApp().library;
  const { offsetMs } = useSingle(settings);
  return (
    <SliderField
      help={CALIBRATION_HELP.offset}
      value={offsetMs}
      min={-MAX_OFFSET_MS}
      max={MAX_OFFSET_MS}
      step={STEP_MS}
      format={formatOffset}
      onChange={(ms) => settings.update({ offsetMs: Math.round(ms) })}
    />
  );
}
