import { actSinging } from './actSinging';
import type { Singing } from './hearSinging';
import { IDLING_LOOP_MS, type LiveScore } from './liveScoreFor';
import { mix } from '../../lib/curves';
import { trackOf } from '../acts';
import { dance } from '../dance';
import type { Mouth } from '../mouth';
import { musicAt, unknownMusicAt } from '../music';
import { inTurn } from '../plan/script';
import { playActs, startActing } from '../playActs';
import { type Pose, SILENT, finishPose } from '../pose';

/** The singer at the microphone. */
export interface LiveVoice {
  mouth: Mouth;
  turn: number;
  singing: Singing;
}

const NO_DANCES = trackOf([]);

/** The pose of each pumpkin at `nowMs`. Give `backingMs` while the score's band is playing. */
export function livePoseAt(
  score: LiveScore,
  { mouth, turn, singing }: LiveVoice,
  nowMs: number,
  backingMs?: number,
): Pose[] {
  'worklet';
  const cast = startActing(score.actors);
  const free = actSinging(cast, score, singing, nowMs);
  playActs(cast, score.idling, nowMs % IDLING_LOOP_MS, free);
  if (backingMs === undefined) {
    dance(cast, NO_DANCES, unknownMusicAt(nowMs));
  } else {
    playActs(cast, score.withBand, backingMs, free);
    dance(cast, score.dances, musicAt(score.music, backingMs));
  }

  const singers = inTurn(score.singersByTurn, turn);
  return cast.map((acting, index) => {
    const size = singers.length > 1 ? mix(1, acting.actor.voice, mouth.openness / 2) : 1;
    const voice = singers.includes(index + 1)
      ? { ...SILENT, singing: true, mouth: { ...mouth, jaw: size * mouth.jaw } }
      : SILENT;
    return finishPose(score, index, acting, voice, backingMs ?? nowMs);
  });
}
