import type { HeardLine, Singing } from './hearSinging';
import type { LiveScore } from './liveScoreFor';
import { easeInOut } from '../../lib/curves';
import type { Span } from '../../lib/spans';
import { bitsOf } from '../acts';
import { addMove } from '../move';
import { type MoveName, MOVES } from '../moves';
import { HELD_NOTE_MS } from '../plan/notes';
import { LONG_NOTE_MS } from '../plan/planSinging';
import { SUDDEN } from '../plan/planSurprises';
import { inTurn, type Performer, sideBy } from '../plan/script';
import { type Acting, addLook } from '../playActs';

/** With no end in sight, a held move runs its course in this long and stays there. */
const USUAL_HOLD_MS = 3500;
const WATCH_AFTER_MS = 900;
/** Each listener answers this much later than the one before. */
const REFLEX_APART_MS = 45;
const LEAVE_OFF_MS = 350;

function hold({ expression }: Acting, name: MoveName, span: Span, nowMs: number, side: number) {
  'worklet';
  const move = MOVES[name];
  const sinceMs = Math.min(nowMs - span.startMs, USUAL_HOLD_MS);
  const size = 1 - easeInOut((nowMs - span.endMs) / move.fadeMs);
  addMove(expression, move, sinceMs, USUAL_HOLD_MS + move.fadeMs, size, side);
}

function actLine(
  acting: Acting,
  performer: Performer,
  line: HeardLine,
  singing: Singing,
  nowMs: number,
) {
  'worklet';
  const { stress, heldNotes } = singing;
  const isInLine = (atMs: number) => atMs >= line.startMs && atMs < line.endMs;
  const side = sideBy(performer.pumpkin, line.count);
  hold(acting, 'lead', line, nowMs, side);
  hold(acting, inTurn(performer.moods, Math.round(line.startMs)), line, nowMs, side);

  for (const note of heldNotes.filter(({ startMs }) => isInLine(startMs))) {
    const startMs = note.startMs + LONG_NOTE_MS - HELD_NOTE_MS;
    const ringing = 1 - easeInOut((nowMs - note.endMs) / LEAVE_OFF_MS);
    hold(acting, 'bigNote', note, nowMs, side);
    hold(acting, 'longNote', { ...note, startMs }, nowMs, side);
    addMove(acting.expression, MOVES.vibrato, nowMs - startMs, Infinity, ringing, side);
  }
  if (isInLine(stress.atMs)) {
    const accent = MOVES[inTurn(performer.accents, stress.count)];
    addMove(acting.expression, accent, nowMs - stress.atMs, accent.ms, 1, sideBy(0, stress.count));
  }
}

/** Adds what is being sung, and returns how free each pumpkin is for anything else, from 0 to 1. */
export function actSinging(
  cast: Acting[],
  score: LiveScore,
  singing: Singing,
  nowMs: number,
): number[] {
  'worklet';
  return score.performers.map((performer, index) => {
    const acting = inTurn(cast, index);
    let free = 1;
    for (const line of singing.lines) {
      const singers = inTurn(score.singersByTurn, line.turn);
      const sinceMs = nowMs - line.startMs;
      const untilMs = line.endMs + WATCH_AFTER_MS - nowMs;
      if (singers.includes(performer.pumpkin)) {
        actLine(acting, performer, line, singing, nowMs);
        free *= 1 - easeInOut(sinceMs / LEAVE_OFF_MS) * easeInOut(untilMs / LEAVE_OFF_MS);
        continue;
      }
      const noticedMs = sinceMs - index * REFLEX_APART_MS;
      if (score.eyes.followSinger) addLook(acting, bitsOf(singers), noticedMs, untilMs);
      if (line.afterSilenceMs >= SUDDEN.afterMs) {
        addMove(acting.expression, MOVES.startle, noticedMs, MOVES.startle.ms, 0.8, 1);
      }
    }
    return free;
  });
}
