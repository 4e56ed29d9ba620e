import type { Step } from './plan';

const isSong = (step: Step) => step.kind === 'song';

/** The steps that are still to come. */
export function createQueue(planRound: (round: number) => Step[], loops: boolean) {
  let steps = planRound(0);
  let rounds = 1;

  function addRound() {
    steps = [...steps, ...planRound(rounds)];
    rounds += 1;
  }

  function take() {
    const step = steps.shift();
    if (loops && !steps.some(isSong)) addRound();
    return step;
  }

  return {
    addRound,
    take,
    /** Passes over any joke or greeting before it. */
    takeSong() {
      let step = take();
      while (step && !isSong(step)) step = take();
      return step;
    },
    next: () => steps.at(0),
    nextSong: () => steps.find(isSong),
  };
}
