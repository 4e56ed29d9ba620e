import type { Cue } from '../../choreography/casting';
import type { Direction } from '../../library/records/direction';
import type { Playback } from '../common/playback/usePlayback';

/** What every line and phrase needs to be heard and directed. */
export interface Rehearsal {
  playback: Playback;
  cues: readonly Cue[];
  pumpkinCount: number;
  direct: (changes: Partial<Direction>) => void;
}
