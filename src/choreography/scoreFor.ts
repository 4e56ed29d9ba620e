import type { Analysis } from '../analysis/types';
import type { Direction } from '../library/records/direction';
import type { Show } from '../library/records/show';
import { castSong } from './casting';
import type { EyeSettings } from './eyes';
import { buildScore, type Score } from './score';

interface Production {
  show: Pick<Show, 'pumpkinCount' | 'shareMode'>;
  analysis: Analysis;
  direction?: Direction;
  eyes: EyeSettings;
}

/** A show's score. The editor, the projector and videos all ask here, so they all match. */
export function scoreFor({ show, analysis, direction, eyes }: Production): Score {
  const { pumpkinCount, shareMode } = show;
  const cues = castSong({ phrases: analysis.phrases, shareMode, pumpkinCount, direction });
  // Any number will do that differs between songs and never changes for one.
  const seed = Math.round(analysis.durationMs);
  return buildScore({ analysis, cues, pumpkinCount, shareMode, eyes, seed });
}
