import { listenersOf, type Script, singersOf } from './script';
import { clamp } from '../../lib/curves';
import { type Act, actOf } from '../acts';
import { MOVES } from '../moves';
import { levelAt, STEP_MS } from '../music';

/** Those who wake early would otherwise have stirred by the first frame. */
const FIRST_CANDLE_MS = 40;
const CANDLES_APART_MS = 380;
/** A move can be hurried to this share of its length, and still be read. */
const MOST_HURRIED = 0.6;
/** Longer than any wait for a speaker. */
const ASLEEP_BEFORE_MS = 60_000;

// The last pose is held into the silence, and the laugh or bow grows out of it.
const HOLD_MS = 450;
const OVERLAP_MS = 350;
const ENDINGS_APART_MS = 70;
/** What the hold and the longest laugh need. */
const ENDING_MS = 2800;

/** Unless the band plays on for this long, the last note is the singer's. */
const SHORTEST_OUTRO_MS = 2500;

/** A joke takes this long to sink in. */
const GETTING_IT_MS = 120;

/** The candles catch one after another, and everyone is awake by the first line. */
export function planStart({ performers, lines, range }: Script): Act[] {
  const firstMs = range.startMs + FIRST_CANDLE_MS;
  const roomMs = (lines[0]?.startMs ?? range.endMs) - firstMs;
  const neededMs = Math.max(
    ...performers.map(({ waking }, index) => index * CANDLES_APART_MS + MOVES[waking].ms),
  );
  const pace = Math.min(1, roomMs / neededMs);

  return performers.flatMap(({ pumpkin, waking }, index) => {
    const startMs = firstMs + Math.max(0, pace) * index * CANDLES_APART_MS;
    const endMs = startMs + pace * MOVES[waking].ms;
    return [
      actOf('sleep', pumpkin, range.startMs - ASLEEP_BEFORE_MS, { endMs: startMs }),
      pace < MOST_HURRIED
        ? actOf('wakeAtOnce', pumpkin, startMs)
        : actOf(waking, pumpkin, startMs, { endMs, side: index % 2 === 0 ? 1 : -1 }),
    ];
  });
}

/** When the music is last heard within the range. */
function musicEndMs({ music, range }: Script): number {
  let endMs = range.endMs;
  while (endMs > range.startMs && levelAt(music.playing, endMs) < 0.5) endMs -= STEP_MS;
  return endMs;
}

/** After speech, those who heard the last line laugh, and whoever said it winks. */
function planPunchLine({ performers, lines }: Script): Act[] {
  const last = lines.at(-1);
  if (!last) return [];
  const startMs = last.endMs + GETTING_IT_MS;
  return [
    ...singersOf(performers, last).map(({ pumpkin }) =>
      actOf('wink', pumpkin, startMs, { toward: [pumpkin] }),
    ),
    ...listenersOf(performers, last).map(({ pumpkin, ending }, index) =>
      actOf(ending === 'bow' ? 'laugh' : ending, pumpkin, startMs + index * ENDINGS_APART_MS),
    ),
  ];
}

/** When the last note ends, or null for speech. It leaves time for a bow, unless the singing doesn't. */
export function finishOf(script: Script): number | null {
  const { lines, range, isSpeech } = script;
  if (isSpeech) return null;
  const sungMs = lines.at(-1)?.endMs ?? range.startMs + MOVES.lastNote.ms;
  const lastChordMs = Math.min(musicEndMs(script), range.endMs - ENDING_MS);
  return lastChordMs - sungMs < SHORTEST_OUTRO_MS ? sungMs : lastChordMs;
}

/** All hit the last note, and then each laughs or bows. */
export function planEnd(script: Script): Act[] {
  const { performers } = script;
  const finishMs = finishOf(script);
  if (finishMs === null) return planPunchLine(script);
  const startMs = finishMs + HOLD_MS - MOVES.lastNote.ms;

  return performers.flatMap(({ pumpkin, ending }, index) => {
    // They fan out from the middle of the row.
    const side = clamp(2 * index + 1 - performers.length, -1, 1);
    const toward = [pumpkin];
    const heldMs = finishMs + HOLD_MS + index * ENDINGS_APART_MS;
    return [
      actOf('lastNote', pumpkin, startMs, { endMs: heldMs, side, toward }),
      actOf(ending, pumpkin, heldMs - OVERLAP_MS, { side, toward }),
    ];
  });
}

/** A picture that stops at `endMs` must not stop on bowed heads, so a bow is hurried or left out. */
export function withBowsOverBy(endMs: number, acts: Act[]): Act[] {
  return acts.flatMap((act) => {
    if (act.move !== 'bow' || act.endMs <= endMs) return act;
    return endMs - act.startMs < MOST_HURRIED * MOVES.bow.ms ? [] : { ...act, endMs };
  });
}
