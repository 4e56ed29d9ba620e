import { CALIBRATION_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { MAX_OFFSET_MS } from '../../show/settings';
import { SliderField } from '../../ui/SliderField';

const STEP_MS = 10;

const formatOffset = (ms: number) => (ms > 0 ? `+${ms} ms` : `${ms} ms`);

export function OffsetField() {
  const { library, settings } = useApp();
  const { offsetMs } = useSingle(library.settings);
  return (
    <SliderField
      help={CALIBRATION_HELP.offset}
      value={offsetMs}
      min={-MAX_OFFSET_MS}
      max={MAX_OFFSET_MS}
      step={STEP_MS}
      format={formatOffset}
      onChange={settings.setOffset}
    />
  );
}
