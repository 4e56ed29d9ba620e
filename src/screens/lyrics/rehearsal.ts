import type { Cue } from '../../choreography/casting';
import type { Playback } from '../../components/playback/usePlayback';
import type { Direction } from '../../show/direction';

/** What every line and phrase needs to be heard and directed. */
export interface Rehearsal {
  playback: Playback;
  cues: readonly Cue[];
  pumpkinCount: number;
  direct: (changes: Partial<Direction>) => void;
}
