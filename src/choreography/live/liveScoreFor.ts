import type { Analysis } from '../../analysis/types';
import { type ActTrack, trackOf } from '../acts';
import { singersFor } from '../casting';
import { type Music, musicOf } from '../music';
import { planDances } from '../plan/planDances';
import { momentsOf, planManners, planReactions, planSharedLooks } from '../plan/planListening';
import { planEnd } from '../plan/planStartAndEnd';
import { planFreezes } from '../plan/planSurprises';
import type { Performer } from '../plan/script';
import type { Troupe } from '../score';
import { type Company, troupeOf } from '../troupe';

/** What is known in advance of the music that a live singer sings to. */
export type Band = Pick<Analysis, 'durationMs' | 'beatsMs' | 'intensity'>;

/** All of a live performance that can be planned. */
export interface LiveScore extends Troupe {
  performers: Performer[];
  singersByTurn: number[][];
  /** What listeners do, over and over, whatever is playing. */
  idling: ActTrack;
  /** These three are timed by the backing. */
  music: Music;
  dances: ActTrack;
  withBand: ActTrack;
}

export const IDLING_LOOP_MS = 180_000;

const NO_BAND: Band = { durationMs: 0, beatsMs: [], intensity: new Uint8Array(0) };

export function liveScoreFor(company: Company, band = NO_BAND): LiveScore {
  const { pumpkinCount, shareMode } = company;
  const { troupe, performers, playfulness } = troupeOf(company, band.durationMs);
  const music = musicOf(band);
  const unsung = { ...troupe, performers, playfulness, music, lines: [] };
  const song = { ...unsung, isSpeech: false, range: { startMs: 0, endMs: band.durationMs } };
  // Like speech, the loop has no last note to keep clear.
  const loop = { ...unsung, isSpeech: true, range: { startMs: 0, endMs: IDLING_LOOP_MS } };
  const moments = momentsOf(loop);

  return {
    ...troupe,
    performers,
    // A microphone is taken to hear one voice.
    singersByTurn: Array.from({ length: pumpkinCount }, (_, turn) =>
      singersFor(shareMode, pumpkinCount, turn, 1),
    ),
    idling: trackOf(
      [planManners, planReactions, planSharedLooks].flatMap((plan) => plan(loop, moments)),
    ),
    music,
    dances: trackOf(planDances(song)),
    withBand: trackOf([...planFreezes(song), ...planEnd(song)]),
  };
}
