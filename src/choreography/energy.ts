import type { Energy } from '../show/show';

/** How big the movements are, and how often a listener reacts to a line. */
export const ENERGY_LEVELS: Record<Energy, { size: number; playfulness: number }> = {
  calm: { size: 0.5, playfulness: 0.35 },
  lively: { size: 1, playfulness: 0.75 },
  wild: { size: 1.55, playfulness: 1 },
};
