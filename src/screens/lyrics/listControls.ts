import type { TimelineProps } from '../../components/timeline/Timeline';
import type { Direction } from '../../show/direction';

/** What the lines or phrases, and their panels, need to be heard and directed. */
export interface ListControls extends Omit<TimelineProps, 'range'> {
  pumpkinCount: number;
  direct: (changes: Partial<Direction>) => void;
  /** The number of the row whose panel is open, or all the lines. */
  selected: number | 'all' | null;
  select: (selected: number | null) => void;
}
