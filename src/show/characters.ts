import { type Face, IN_ITS_SPOT, type Pumpkin } from './pumpkin';

export const GLOW_COLORS = {
  Candle: '#FF861E',
  Gold: '#FFA234',
  Ember: '#FF5A1E',
  Rose: '#FF5A8C',
  Potion: '#B45AFF',
  Ghost: '#55AAFF',
  Slime: '#96E61E',
  Moon: '#D2C8B4',
};

export const CHARACTERS = {
  Jack: {
    eyeStyle: 'classic',
    noseStyle: 'classic',
    mouthStyle: 'classic',
    glowColor: GLOW_COLORS.Candle,
  },
  Pip: { eyeStyle: 'round', noseStyle: 'button', mouthStyle: 'goofy', glowColor: GLOW_COLORS.Gold },
  Grim: {
    eyeStyle: 'wicked',
    noseStyle: 'skull',
    mouthStyle: 'jagged',
    glowColor: GLOW_COLORS.Ember,
  },
  Hazel: {
    eyeStyle: 'lashes',
    noseStyle: 'heart',
    mouthStyle: 'sweet',
    glowColor: GLOW_COLORS.Potion,
  },
  Patch: {
    eyeStyle: 'sleepy',
    noseStyle: 'classic',
    mouthStyle: 'stitched',
    glowColor: GLOW_COLORS.Candle,
  },
  Fang: { eyeStyle: 'cat', noseStyle: 'slits', mouthStyle: 'fangs', glowColor: GLOW_COLORS.Slime },
} satisfies Record<string, Face>;

/** A new show's pumpkins: one of each character. */
export const DEFAULT_PUMPKINS: Pumpkin[] = Object.values(CHARACTERS).map((face) => ({
  face,
  ...IN_ITS_SPOT,
}));
