import { NEUTRAL } from './expression';
import type { EyeSettings } from './eyes';
import { FRAME_MS } from './mouthTiming';
import { personalityOf } from './personalities';
import type { Troupe } from './score';
import type { Cast } from '../show/newShow';
import type { Face } from '../show/pumpkin';
import type { Energy } from '../show/show';

/** Who is on stage, and how they are asked to perform. Faces beyond the count only listen. */
export interface Company extends Pick<Cast, 'pumpkinCount' | 'shareMode' | 'energy'> {
  faces: readonly Face[];
  eyes: EyeSettings;
}

/** How big the movements are, and how often a listener reacts to a line. */
const ENERGY_LEVELS: Record<Energy, { size: number; playfulness: number }> = {
  calm: { size: 0.5, playfulness: 0.35 },
  lively: { size: 1, playfulness: 0.75 },
  wild: { size: 1.45, playfulness: 1 },
};

/** The company as frames need it, and as planning does. */
export function troupeOf({ faces, shareMode, energy, eyes }: Company, durationMs: number) {
  const { size, playfulness } = ENERGY_LEVELS[energy];
  const performers = faces.map((face, index) => ({ ...personalityOf(face), pumpkin: index + 1 }));
  const troupe: Troupe = {
    actors: performers.map((performer, index) => ({
      stance: { ...NEUTRAL, ...performer.stance },
      size: size * performer.size,
      lagMs: performer.lagFrames * FRAME_MS,
      voice: performer.voice,
      sways: shareMode === 'solo' && index > 0,
    })),
    eyes,
    // Any whole number will do that differs between songs and never changes for one.
    seed: Math.round(durationMs),
  };
  return { troupe, performers, playfulness };
}
