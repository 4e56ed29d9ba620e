import { FULL_INTENSITY, INTENSITY_RATE_HZ } from '../../src/analysis/types';
import { musicOf } from '../../src/choreography/music';
import { troupeOf } from '../../src/choreography/troupe';
import { CHARACTERS } from '../../src/show/characters';
import { DEFAULT_CAST } from '../../src/show/newShow';
import { DEFAULT_SETTINGS } from '../../src/show/settings';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';

export const line = (startMs, endMs, ...singers) => ({ startMs, endMs, singers });

/** The analysis with a band whose intensity, from 0 to 1, is given for each time. */
export function withBand(analysis, levelAt) {
  const intensity = analysis.intensity.map(
    (_, step) => FULL_INTENSITY * levelAt((1000 * step) / INTENSITY_RATE_HZ),
  );
  return { ...analysis, intensity };
}

/** What the planning passes work from: Jack, Pip and Grim, and a minute at 120 beats a minute. */
export function scriptOf(lines, { band = () => 0.5, durationMs = 60_000, ...changes } = {}) {
  const faces = Object.values(CHARACTERS).slice(0, 3);
  const { troupe, ...cast } = troupeOf(
    { ...DEFAULT_CAST, faces, eyes: DEFAULT_SETTINGS },
    durationMs,
  );
  const music = musicOf(withBand(madeUpAnalysis(durationMs, []), band));
  const range = { startMs: 0, endMs: durationMs };
  return { ...troupe, ...cast, lines, music, isSpeech: false, range, ...changes };
}

export const whoMakes = (acts, ...moves) =>
  acts.filter(({ move }) => moves.includes(move)).flatMap(({ who }) => who);

/** The most that each part of a pose may change in a sixtieth of a second. Eyes and lips are quick. */
const MOST_IN_A_FRAME = {
  ...{ turn: 0.25, chin: 0.3, tiltDeg: 2.5, slide: 0.3, bob: 0.4, stretch: 0.45 },
  ...{ swayDeg: 0.8, stemDeg: 7, flare: 0.35, dim: 0.06 },
  ...{ lookX: 0.5, lookY: 0.4, lids: 0.6, wink: 0.25, brows: 0.3, worry: 0.25, squint: 0.25 },
  ...{ smile: 0.2, smirk: 0.2, purse: 0.15, gape: 0.2, round: 0.15 },
};

/** The parts of a pose that jump, given each frame's poses. */
export function popsIn(frames) {
  const limits = Object.entries(MOST_IN_A_FRAME);
  const pops = [];
  const { abs } = Math;
  frames.slice(1).forEach((poses, frame) =>
    poses.forEach((pose, index) => {
      for (const [part, most] of limits) {
        const step = abs(pose[part] - frames[frame][index][part]);
        if (!(step <= most)) pops.push({ frame, pumpkin: index + 1, part, step });
      }
    }),
  );
  return pops;
}

export const framesOf = (posesAt, fromMs, toMs) =>
  Array.from({ length: (toMs - fromMs) * 0.06 }, (_, frame) => posesAt(fromMs + frame / 0.06));
