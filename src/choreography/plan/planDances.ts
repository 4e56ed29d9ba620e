import { type Passage, passagesOf } from './passages';
import { createTurns, inTurn, type Script, sideBy, type Turns } from './script';
import { clamp, mix } from '../../lib/curves';
import type { Act } from '../acts';
import { danceSizeAt } from '../dance';
import { BEAT, type DANCES } from '../moves/dances';

type Dance = keyof typeof DANCES;

/** A dance for everyone at once. */
interface Unison {
  move: Dance;
  /** Each pumpkin starts this many beats after the one before. */
  ripple?: number;
  /** Neighbors go opposite ways. */
  mirrored?: boolean;
}

/** More than there can be pumpkins, so that one is always fresh to all of them. */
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

/** Any faster and they dance in half time, since a head that bobs that fast seems to shake. */
const FASTEST_BPM = { usually: 138, atFullest: 170 };
const FULLEST_MUSIC = 0.85;
/** Quicker steps are smaller ones, as they are for a body of the same strength. */
const FULL_SIZE_UP_TO_BPM = 120;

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

function speedOf({ tempoBpm, swell }: Passage): number {
  return tempoBpm > (swell >= FULLEST_MUSIC ? FASTEST_BPM.atFullest : FASTEST_BPM.usually)
    ? 0.5
    : 1;
}

function sizeOf(passage: Passage): number {
  const { swell, instrumental, progress, tempoBpm } = passage;
  const felt = instrumental ? Math.min(1, swell + INSTRUMENTAL_SWELL) : swell;
  const growth = mix(SIZE.atStart, SIZE.atEnd, clamp(progress, 0, 1));
  const haste = Math.max(1, (speedOf(passage) * tempoBpm) / FULL_SIZE_UP_TO_BPM);
  return (growth * danceSizeAt(felt)) / (haste ** 2 * danceSizeAt(swell));
}

function danceAct(passage: Passage, move: Dance, pumpkin: number, side: number, late = 0): Act {
  const speed = speedOf(passage);
  return {
    move,
    who: [pumpkin],
    // It fades in over the step before its passage, as the dance before fades out.
    startMs: (passage.firstBeat + (late - 1) / speed) * BEAT,
    endMs: passage.endBeat * BEAT,
    size: sizeOf(passage),
    side,
    speed,
  };
}

function inUnison({ performers }: Script, passage: Passage, unison: Unison): Act[] {
  const { move, ripple = 0, mirrored } = unison;
  return performers.map(({ pumpkin }, index) =>
    danceAct(passage, move, pumpkin, mirrored && index % 2 === 1 ? -1 : 1, (index * ripple) % 4),
  );
}

/** Each takes the next of its own dances, and never the one that it has just done. */
function eachItsOwn({ performers }: Script, passage: Passage, before: Act[], turnOf: Turns): Act[] {
  return performers.map(({ pumpkin, gentleDances, bigDances }, index) => {
    const own = isBig(passage) ? bigDances : gentleDances;
    const next = inTurn(own, turnOf(pumpkin));
    const move = next === before[index]?.move ? inTurn(own, turnOf(pumpkin)) : next;
    return danceAct(passage, move, pumpkin, sideBy(pumpkin, passage.firstBeat));
  });
}

/** Everyone's dances, timed in beats that are each `BEAT` long. */
export function planDances(script: Script): Act[] {
  if (script.isSpeech) return [];
  const turnOf = createTurns(script.seed);
  let acts: Act[] = [];
  let bigPassages = 0;
  let unisons = script.seed;
  return passagesOf(script).flatMap((passage) => {
    if (isBig(passage)) bigPassages++;
    const isDue = isFinale(passage) || (isBig(passage) && bigPassages % UNISON_EVERY === 2);
    if (isDue && script.performers.length > 1) {
      const isFresh = ({ move }: Unison) => acts.every((before) => before.move !== move);
      do unisons++;
      while (!isFresh(inTurn(UNISONS, unisons)));
      acts = inUnison(script, passage, inTurn(UNISONS, unisons));
    } else {
      acts = eachItsOwn(script, passage, acts, turnOf);
    }
    return acts;
  });
}
