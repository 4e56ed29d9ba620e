import { finishOf } from './planStartAndEnd';
import { createTurns, inTurn, listenersOf, type Script, sideBy } from './script';
import { chance, mix } from '../../lib/curves';
import { type Act, actOf } from '../acts';
import type { Cue } from '../casting';
import { MOVES } from '../moves';

// Listeners turn about when a singer draws breath, each in its own time.
const EARLIEST_TURN_MS = -400;
const LATEST_TURN_MS = 100;
const WATCH_AFTER_MS = 700;

/** How likely a listener is to look again at a singer who has just sung the line before. */
const LOOKS_AGAIN = 0.55;

/** The rest of the time a listener wears its carved grin. */
const MANNER_CHANCE = 0.8;
const MANNER_LATEST_MS = 600;
const MANNER_AFTER_MS = 200;

const SHARED_LOOK_MS = 1900;
const ANSWER_MS = 220;

/** A reaction needs this much time to be seen in. */
const SHORTEST_MOMENT_MS = 1200;
/** With nobody singing, there is a chance to react about this often. */
const IDLE_MOMENT_MS = 4000;
/** Waking, and the last note, have this long to themselves. */
const EDGE_MS = 3000;

/** These are meant for the audience, or need the eyes for themselves. */
const TO_THE_AUDIENCE: readonly string[] = ['wink', 'eyeRoll', 'waggleBrows'];

export function planWatching({ lines, performers, eyes, seed }: Script): Act[] {
  if (!eyes.followSinger) return [];
  return lines.flatMap((line, index) => {
    const isNewSinger = line.singers[0] !== lines[index - 1]?.singers[0];
    return listenersOf(performers, line)
      .filter(({ pumpkin }) => isNewSinger || chance(seed - pumpkin, index) < LOOKS_AGAIN)
      .map(({ pumpkin }): Act => ({
        move: 'look',
        who: [pumpkin],
        toward: line.singers,
        startMs: line.startMs + mix(EARLIEST_TURN_MS, LATEST_TURN_MS, chance(index, pumpkin)),
        endMs: line.endMs + WATCH_AFTER_MS,
      }));
  });
}

/** The lines, and between them stretches of about a line's length that nobody sings. */
export function momentsOf(script: Script): Cue[] {
  const { lines, range } = script;
  const moments: Cue[] = [];
  let startMs = range.startMs + EDGE_MS;
  const idleUntil = (endMs: number) => {
    for (; startMs + IDLE_MOMENT_MS <= endMs; startMs += IDLE_MOMENT_MS) {
      moments.push({ startMs, endMs: startMs + IDLE_MOMENT_MS, singers: [] });
    }
  };
  for (const line of lines) {
    idleUntil(line.startMs);
    if (line.endMs - line.startMs >= SHORTEST_MOMENT_MS) moments.push(line);
    startMs = line.endMs;
  }
  const lastMs = (finishOf(script) ?? range.endMs) - EDGE_MS;
  idleUntil(lastMs);
  return moments.filter(({ endMs }) => endMs <= lastMs);
}

/** Listeners wear a new face for each line, and not all at the same instant. */
export function planManners({ performers, seed }: Script, moments: Cue[]): Act[] {
  const turnOf = createTurns(seed);
  return moments.flatMap((moment, index) =>
    listenersOf(performers, moment)
      .filter(({ pumpkin }) => chance(index, seed + pumpkin) < MANNER_CHANCE)
      .map(({ pumpkin, manners }) => ({
        move: inTurn(manners, turnOf(pumpkin)),
        who: [pumpkin],
        startMs: moment.startMs + MANNER_LATEST_MS * chance(pumpkin, index),
        endMs: moment.endMs + MANNER_AFTER_MS,
        side: sideBy(seed - index, pumpkin),
      })),
  );
}

/** One listener at a time reacts, or two in a crowd, so that the singer isn't upstaged. */
export function planReactions({ performers, playfulness, seed }: Script, moments: Cue[]): Act[] {
  const turnOf = createTurns(seed);
  const freeAtMs: number[] = [];
  const acts: Act[] = [];
  moments.forEach((moment, index) => {
    const listeners = listenersOf(performers, moment);
    const first = Math.floor(listeners.length * chance(seed + 1, index));
    for (let count = 0; count < listeners.length / 3; count++) {
      const { pumpkin, reactions } = inTurn(listeners, first + 2 * count);
      const share = mix(0.25, 0.6, chance(seed + 2, index + pumpkin));
      const startMs = mix(moment.startMs, moment.endMs, share);
      const busy = startMs < (freeAtMs[pumpkin] ?? 0);
      if (busy || chance(seed + 3 + count, index) > playfulness) continue;
      const move = inTurn(reactions, turnOf(pumpkin));
      const toward = TO_THE_AUDIENCE.includes(move) ? [pumpkin] : [];
      acts.push(actOf(move, pumpkin, startMs, { toward, side: sideBy(pumpkin, seed + index) }));
      freeAtMs[pumpkin] = startMs + MOVES[move].ms;
    }
  });
  return acts;
}

/** Now and then two listeners, or two who sing together, catch each other's eye. */
export function planSharedLooks(script: Script, moments: Cue[]): Act[] {
  const { performers, playfulness, eyes, seed } = script;
  if (!eyes.glance || performers.length < 2) return [];
  return moments.flatMap((moment, index): Act[] => {
    if (chance(seed + 5, index) > 0.6 * playfulness) return [];
    const one = 1 + Math.floor((performers.length - 1) * chance(seed + 6, index));
    const other = one + 1;
    const startMs = mix(moment.startMs, moment.endMs, 0.4);
    const endMs = startMs + SHARED_LOOK_MS;
    return [
      { move: 'shareLook', who: [one], toward: [other], startMs, endMs },
      { move: 'shareLook', who: [other], toward: [one], startMs: startMs + ANSWER_MS, endMs },
    ];
  });
}
