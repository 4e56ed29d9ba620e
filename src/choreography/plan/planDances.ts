import { type Passage, passagesOf } from './passages';
import { inTurn, type Script, sideBy } from './script';
import { clamp, mix } from '../../lib/curves';
import type { Act } from '../acts';
import { BEAT, type DANCES } from '../moves/dances';

/** A dance for everyone at once. */
interface Unison {
  move: keyof typeof DANCES;
  /** Each pumpkin starts this many beats after the one before. */
  ripple?: number;
  /** Neighbors go opposite ways. */
  mirrored?: boolean;
}

const UNISONS: Unison[] = [
  { move: 'twoStep' },
  { move: 'jump', ripple: 1 },
  { move: 'rock' },
  { move: 'circle', ripple: 0.5 },
  { move: 'hop' },
  { move: 'glide', mirrored: true },
  { move: 'prowl' },
];

/** From this swell on, the music calls for the big dances. */
const FULL_MUSIC = 0.68;

/** Of the passages with big dances, one in this many is danced in unison. */
const UNISON_EVERY = 3;
/** From this far through, they all are. */
const FINALE_FROM = 0.85;

const INSTRUMENTAL_SIZE = 1.35;
/** Dances grow through a song, so that there is something left for its end. */
const SIZE = { atStart: 0.9, atEnd: 1.15 };

const isBig = ({ swell, instrumental }: Passage) => instrumental || swell >= FULL_MUSIC;

function danceAct(passage: Passage, move: Unison['move'], pumpkin: number, late = 0): Act {
  const growth = mix(SIZE.atStart, SIZE.atEnd, clamp(passage.progress, 0, 1));
  return {
    move,
    who: [pumpkin],
    // It fades in over the beat before its passage, as the dance before fades out.
    startMs: (passage.firstStep - 1 + late) * BEAT,
    endMs: passage.endStep * BEAT,
    size: growth * (passage.instrumental ? INSTRUMENTAL_SIZE : 1),
  };
}

function inUnison({ players }: Script, passage: Passage, unison: Unison): Act[] {
  const { move, ripple = 0, mirrored } = unison;
  return players.map(({ pumpkin }, index) => ({
    ...danceAct(passage, move, pumpkin, (index * ripple) % 4),
    side: mirrored && index % 2 === 1 ? -1 : 1,
  }));
}

/** Each takes one of its own dances, and never the one that it has just done. */
function eachItsOwn({ players, seed }: Script, passage: Passage, before: Act[], turn: number) {
  return players.map(({ pumpkin, gentleDances, bigDances }, index): Act => {
    const own = isBig(passage) ? bigDances : gentleDances;
    const fresh = own.filter((move) => move !== before[index]?.move);
    const move = inTurn(fresh, seed + turn);
    return { ...danceAct(passage, move, pumpkin), side: sideBy(seed + pumpkin, turn) };
  });
}

/** Everyone's dances, timed in beats that are each `BEAT` long. */
export function planDances(script: Script): Act[] {
  let acts: Act[] = [];
  let bigPassages = 0;
  let unisons = 0;
  return passagesOf(script).flatMap((passage, turn) => {
    if (isBig(passage)) bigPassages++;
    const due = bigPassages % UNISON_EVERY === 2 || passage.progress >= FINALE_FROM;
    acts =
      isBig(passage) && due && script.players.length > 1
        ? inUnison(script, passage, inTurn(UNISONS, script.seed + unisons++))
        : eachItsOwn(script, passage, acts, turn);
    return acts;
  });
}
