import { mix } from '../lib/curves';

/** The beat model answers this often. Frame `i` is centered on `i / BEAT_RATE_HZ` s. */
export const BEAT_RATE_HZ = 50;

const SLOWEST_BPM = 58;
const FASTEST_BPM = 200;
const TEMPO_STEP = 1.015;
const TEMPOS_BPM = Array.from(
  { length: Math.log(FASTEST_BPM / SLOWEST_BPM) / Math.log(TEMPO_STEP) },
  (_, step) => SLOWEST_BPM * TEMPO_STEP ** step,
);

/** What changes of tempo cost, where a passage with a clear beat scores about 0.08. */
const COST_PER_STEP = 0.002;
const MOST_STEPS = 8;
const COST_OF_A_JUMP = 0.08;

interface Course {
  score: number;
  tempoBpm: number;
  before?: Course;
}

/**
 * Follows the tempo from passage to passage. It may drift, but jumps only where the music insists,
 * so a fill or a break carries on at the tempo around it.
 */
export function createTempoFollower() {
  /** The best course so far that ends at each tempo. */
  let courses: Course[] = TEMPOS_BPM.map((tempoBpm) => ({ score: 0, tempoBpm }));

  return {
    /** Takes the autocovariance, by lag, of the next passage's chances of a beat. */
    hear(periodicity: Float32Array): void {
      const leader = bestOf(courses);
      courses = TEMPOS_BPM.map((tempoBpm, step) => {
        let [before, score] = [leader, leader.score - COST_OF_A_JUMP];
        for (let change = -MOST_STEPS; change <= MOST_STEPS; change++) {
          const near = courses[step + change];
          if (!near) continue;
          const drifted = near.score - COST_PER_STEP * Math.abs(change);
          if (drifted > score) [before, score] = [near, drifted];
        }
        return { score: score + fit(periodicity, tempoBpm), tempoBpm, before };
      });
    },

    /** The tempo of each passage heard. */
    temposBpm(): number[] {
      const tempos = [];
      for (let course = bestOf(courses); course.before; course = course.before) {
        tempos.push(course.tempoBpm);
      }
      return tempos.reverse();
    },
  };
}

export function framesPerBeat(tempoBpm: number): number {
  return (60 * BEAT_RATE_HZ) / tempoBpm;
}

/** Beats come again at whole multiples of the right period, and not halfway between. */
function fit(periodicity: Float32Array, tempoBpm: number): number {
  const after = (beats: number) => interpolate(periodicity, beats * framesPerBeat(tempoBpm));
  return (after(1) + after(2) + after(3)) / 3 - Math.max(0, after(0.5)) / 4;
}

function interpolate(values: Float32Array, place: number): number {
  const before = Math.floor(place);
  return mix(values[before] ?? 0, values[before + 1] ?? 0, place - before);
}

function bestOf(courses: Course[]): Course {
  return courses.reduce((best, course) => (course.score > best.score ? course : best));
}
