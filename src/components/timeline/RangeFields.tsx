import { moveEdge, RANGE_STEP_MS } from './range';
import { formatTime } from '../../lib/formatTime';
import type { Span } from '../../lib/spans';
import type { HelpTopic } from '../../ui/HelpButton';
import { StepperField } from '../../ui/StepperField';

interface Props {
  help: { start: HelpTopic; end: HelpTopic };
  range: Span;
  songMs: number;
  onChange: (range: Span) => void;
}

/** Sets the range to the second, which a finger on the timeline of a long song can't. */
export function RangeFields({ help, range, songMs, onChange }: Props) {
  return (
    <>
      <StepperField
        help={help.start}
        value={range.startMs}
        min={0}
        max={range.endMs - RANGE_STEP_MS}
        step={RANGE_STEP_MS}
        format={formatTime}
        onChange={(tMs) => onChange(moveEdge(range, 'startMs', tMs, songMs))}
      />
      <StepperField
        help={help.end}
        value={range.endMs}
        min={range.startMs + RANGE_STEP_MS}
        max={songMs}
        step={RANGE_STEP_MS}
        format={formatTime}
        onChange={(tMs) => onChange(moveEdge(range, 'endMs', tMs, songMs))}
      />
    </>
  );
}
