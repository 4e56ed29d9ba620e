import type { HeardWord } from './followText';
import type { Evidence } from './placeStates';
import { type PlacedWord, placeWords } from './placeWords';
import { POINTS_PER_NAT, type SoundScores } from './scoreSounds';
import { BREAK, isVowel, STEP_MS } from './sounds';
import type { Work } from './work';
import type { Span } from '../../lib/spans';

/** How far this pass may move a word from where the search put it. */
const SLACK_MS = 5000;

/** Neighboring steps say much the same, so the evidence of each counts for less than in full. */
const EVIDENCE_WEIGHT = 0.6;

/** No vowel is shorter than this share of the song's mean syllable. */
const SHORTEST_VOWEL_SHARE = 0.25;
const LONGEST_WORD_STEPS = 2000 / STEP_MS;

/** A vowel that is too faint to hear fits nearly as well as a break does. */
const FAINT_ODDS = 0.9;

/** Most phrases start where a line does, give or take a few steps. */
const PHRASE_START_ODDS = 300;
const PHRASE_START_SPREAD = 3;

/** Times each sound of the words that the search has put in order. */
export function refine(
  heard: readonly HeardWord[],
  scores: SoundScores,
  phrases: readonly Span[],
): Work<PlacedWord[] | null> {
  const endOf = (index: number) => heard[index + 1]?.step ?? scores.length;
  let sungSteps = 0;
  let vowels = 1;
  heard.forEach(({ word, step }, index) => {
    sungSteps += Math.min(LONGEST_WORD_STEPS, endOf(index) - step);
    vowels += word.sounds.filter(isVowel).length;
  });
  const vowelSteps = Math.max(1, Math.round((SHORTEST_VOWEL_SHARE * sungSteps) / vowels));

  const words = heard.map(({ word: { sounds, endsLine, isHeld }, step }, index) => {
    const { startMs, endMs } = isHeld
      ? gapAround(index, heard, phrases)
      : { startMs: step * STEP_MS, endMs: endOf(index) * STEP_MS };
    return {
      sounds,
      endsLine,
      vowelSteps: isHeld ? 3 * vowelSteps : vowelSteps,
      mayBeFaint: isHeld,
      startMs: Math.max(0, startMs - SLACK_MS),
      endMs: Math.min(scores.length * STEP_MS, endMs + SLACK_MS),
    };
  });
  return placeWords(words, evidenceOf(scores, phrases));
}

/**
 * The search hurries through an "oh" that it can't hear. So that may be anywhere between the other
 * words around it, or else the edge of the singing.
 */
function gapAround(index: number, heard: readonly HeardWord[], phrases: readonly Span[]): Span {
  const msOf = (hearing?: HeardWord) => (hearing?.step ?? 0) * STEP_MS;
  const before = heard.slice(0, index).findLast(({ word }) => !word.isHeld);
  const after = heard.slice(index).find(({ word }) => !word.isHeld);
  return {
    startMs: before ? msOf(before) : Math.min(msOf(heard[0]), phrases[0]?.startMs ?? 0),
    endMs: after ? msOf(after) : Math.max(msOf(heard.at(-1)), phrases.at(-1)?.endMs ?? 0),
  };
}

function evidenceOf(scores: SoundScores, phrases: readonly Span[]): Evidence {
  const toChance = (points = 0) => Math.exp((points * EVIDENCE_WEIGHT) / POINTS_PER_NAT);
  const startOdds = oddsNearStarts(phrases);
  return {
    chanceOf(step, { sound, mayBeFaint }) {
      const chance = toChance(scores[step]?.[sound]);
      return mayBeFaint ? Math.max(chance, FAINT_ODDS * toChance(scores[step]?.[BREAK])) : chance;
    },
    lineStartOdds: (step) => startOdds.get(step) ?? 1,
  };
}

function oddsNearStarts(phrases: readonly Span[]): Map<number, number> {
  const odds = new Map<number, number>();
  const reach = 4 * PHRASE_START_SPREAD;
  for (const { startMs } of phrases) {
    for (let away = -reach; away <= reach; away++) {
      const step = Math.round(startMs / STEP_MS) + away;
      const nearness = Math.exp(-((away / PHRASE_START_SPREAD) ** 2) / 2);
      odds.set(step, (odds.get(step) ?? 1) + PHRASE_START_ODDS * nearness);
    }
  }
  return odds;
}
