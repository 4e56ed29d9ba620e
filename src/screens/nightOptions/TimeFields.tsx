import { formatTimeOfDay } from '../../lib/formatTimeOfDay';
import type { HelpTopic } from '../../ui/HelpButton';
import { StepperField } from '../../ui/StepperField';
import { SwitchField } from '../../ui/SwitchField';

const DAY_MINUTES = 24 * 60;
const STEP_MINUTES = 15;

interface Props {
  switchHelp: HelpTopic;
  timeHelp: HelpTopic;
  /** After midnight, or null when switched off. */
  minute: number | null;
  usualMinute: number;
  onChange: (minute: number | null) => void;
}

/** A time of day that can be switched off. */
export function TimeFields({ switchHelp, timeHelp, minute, usualMinute, onChange }: Props) {
  return (
    <>
      <SwitchField
        help={switchHelp}
        value={minute !== null}
        onChange={(on) => onChange(on ? usualMinute : null)}
      />
      {minute !== null && (
        <StepperField
          help={timeHelp}
          value={minute}
          min={-Infinity}
          max={Infinity}
          step={STEP_MINUTES}
          format={formatTimeOfDay}
          onChange={(stepped) => onChange((stepped + DAY_MINUTES) % DAY_MINUTES)}
        />
      )}
    </>
  );
}
