import { POINTS_PER_NAT, type SoundScores } from './scoreSounds';
import { BREAK, PAUSE } from './sounds';
import type { Work } from './work';
import type { WrittenWord } from './writtenWords';

export interface HeardWord {
  word: WrittenWord;
  step: number;
}

/** A word's states run from `first` through its sounds to the `gap` after it. */
interface WordStates {
  word: WrittenWord;
  first: number;
  gap: number;
  /** Of jumping from or to the place before it, if it starts a line. */
  jumpCost: number | null;
}

/** The words that a path has been through, latest first, and the furthest state among them. */
type Trail = (HeardWord & { earlier: Trail; furthest: number }) | undefined;

interface Path {
  score: number;
  trail: Trail;
}

/** For each state, its sound, and the score and trail of the best path that ends in it. */
interface Paths {
  sounds: number[];
  scores: number[];
  trails: Trail[];
}

/** A jump pays where it leaves and where it lands, so the written order holds unless it can't. */
const JUMP_COSTS = { stanza: 12 * POINTS_PER_NAT, line: 19 * POINTS_PER_NAT };

/** For each state left out. Without it, a rapped verse would pass for singing that isn't written. */
const SKIP_COST = POINTS_PER_NAT;

/** A line that looks like a title is sung only if it gains this much. */
const TITLE_COST = 10 * POINTS_PER_NAT;

const UNREACHED = -(2 ** 29);

/**
 * Which words are sung, in which order and roughly when: a Viterbi search that may jump between
 * lines, to repeat a chorus or to leave out a title or a verse.
 */
export function* followText(written: readonly WrittenWord[], rows: SoundScores): Work<HeardWord[]> {
  const sounds = [BREAK];
  const words = written.map((word): WordStates => {
    const first = sounds.length;
    sounds.push(...word.sounds, word.endsLine ? BREAK : PAUSE);
    return { word, first, gap: sounds.length - 1, jumpCost: word.opens && JUMP_COSTS[word.opens] };
  });
  const end = sounds.length;
  const exits = [...words, { first: end, jumpCost: JUMP_COSTS.stanza }].filter(
    (exit) => exit.jumpCost,
  );
  const paths: Paths = {
    sounds,
    scores: sounds.map((_, state) => (state === 0 ? 0 : UNREACHED)),
    trails: sounds.map(() => undefined),
  };
  words
    .filter(({ word }) => word.looksLikeTitle && word.endsLine)
    .forEach(({ gap }, index) => (paths.scores[gap] = (index + 1) * TITLE_COST));

  // From the last state to the first, so that each still sees the old path before it.
  words.reverse();
  for (const [step, row] of rows.entries()) {
    // Two steps in three are enough to tell the order.
    if (step % 3 > 0) advance(paths, words, bestExit(paths, exits), row, step);
    yield step / rows.length;
  }

  const early = jump(bestExit(paths, exits), end, JUMP_COSTS.stanza);
  const endsEarly = early.score > (paths.scores[end - 1] ?? UNREACHED);
  const heard: HeardWord[] = [];
  for (let trail = endsEarly ? early.trail : paths.trails[end - 1]; trail; trail = trail.earlier) {
    heard.push({ word: trail.word, step: trail.step });
  }
  return heard.reverse();
}

/** The best path that is between two lines, once it has paid to leave. */
function bestExit(paths: Paths, exits: readonly Pick<WordStates, 'first' | 'jumpCost'>[]): Path {
  let best: Path = { score: UNREACHED, trail: undefined };
  for (const { first, jumpCost } of exits) {
    const score = (paths.scores[first - 1] ?? UNREACHED) - (jumpCost ?? 0);
    if (score > best.score) best = { score, trail: paths.trails[first - 1] };
  }
  return best;
}

function jump({ score, trail }: Path, state: number, jumpCost: number): Path {
  const skipped = Math.max(0, state - 1 - (trail?.furthest ?? 0));
  return { score: score - jumpCost - skipped * SKIP_COST, trail };
}

function advance(
  { sounds, scores, trails }: Paths,
  words: readonly WordStates[],
  exit: Path,
  row: Int16Array,
  step: number,
): void {
  for (const { word, first, gap, jumpCost } of words) {
    let here = scores[gap] ?? UNREACHED;
    for (let state = gap; state > first; state--) {
      const before = scores[state - 1] ?? UNREACHED;
      if (before > here) {
        here = before;
        trails[state] = trails[state - 1];
      }
      scores[state] = here + (row[sounds[state] ?? BREAK] ?? 0);
      here = before;
    }

    // A word follows the gap before it, the last sound before that gap, or a jump.
    const afterGap = scores[first - 1] ?? UNREACHED;
    const afterSound = scores[first - 2] ?? UNREACHED;
    let entering = afterGap > afterSound ? afterGap : afterSound;
    let earlier = trails[afterGap > afterSound ? first - 1 : first - 2];
    if (jumpCost && exit.score > entering) {
      const jumped = jump(exit, first, jumpCost);
      if (jumped.score > entering) ({ score: entering, trail: earlier } = jumped);
    }
    if (entering > here) {
      here = entering;
      trails[first] = { word, step, earlier, furthest: Math.max(gap, earlier?.furthest ?? 0) };
    }
    scores[first] = here + (row[sounds[first] ?? BREAK] ?? 0);
  }
  scores[0] = (scores[0] ?? 0) + (row[BREAK] ?? 0);
}
