import { type Passage, passagesOf } from './passages';
import { inTurn, type Script, sideBy } from './script';
import { clamp, mix } from '../../lib/curves';
import type { Act } from '../acts';
import { danceSizeAt } from '../dance';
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
/** So is every passage that ends this far through the song. */
const FINALE_FROM = 0.9;

/** With no singer to watch, the dance is the show, and is as big as if the music were this much fuller. */
const INSTRUMENTAL_SWELL = 0.35;

/** Dances grow through a song, so that there is something left for its end. */
const SIZE = { atStart: 0.9, atEnd: 1.15 };

const isFinale = ({ progress }: Passage) => progress >= FINALE_FROM;
const isBig = ({ swell, instrumental }: Passage) => instrumental || swell >= FULL_MUSIC;

function sizeOf({ swell, instrumental, progress }: Passage): number {
  const felt = instrumental ? Math.min(1, swell + INSTRUMENTAL_SWELL) : swell;
  const growth = mix(SIZE.atStart, SIZE.atEnd, clamp(progress, 0, 1));
  return (growth * danceSizeAt(felt)) / danceSizeAt(swell);
}

function danceAct(passage: Passage, move: Unison['move'], pumpkin: number, late = 0): Act {
  return {
    move,
    who: [pumpkin],
    // It fades in over the beat before its passage, as the dance before fades out.
    startMs: (passage.firstStep - 1 + late) * BEAT,
    endMs: passage.endStep * BEAT,
    size: sizeOf(passage),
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
    const isDue = isFinale(passage) || (isBig(passage) && bigPassages % UNISON_EVERY === 2);
    if (isDue && script.players.length > 1) {
      const fresh = UNISONS.filter(({ move }) => acts.every((before) => before.move !== move));
      acts = inUnison(script, passage, inTurn(fresh, script.seed + unisons++));
    } else {
      acts = eachItsOwn(script, passage, acts, turn);
    }
    return acts;
  });
}
