/** A steady swing, to `depth` above and below a value. */
export interface Swing {
  hz: number;
  depth: number;
}

/** One playing of the recording. Several make an echo. */
export interface Layer {
  delayMs: number;
  gain: number;
  /** Swings the pitch. */
  vibrato?: Swing;
}

export interface Voice {
  /** As on a tape, this changes the pace and the pitch together. */
  speed: number;
  layers: Layer[];
  /** Swings the loudness. One this fast is heard as a growl or a rasp. */
  roughness?: Swing;
  filters: { type: 'highpass' | 'lowpass' | 'peaking'; hz: number; db?: number }[];
}

const VOICE_TABLE = {
  Mine: {
    speed: 1,
    layers: [{ delayMs: 0, gain: 1 }],
    filters: [],
  },
  Monster: {
    speed: 0.76,
    layers: [{ delayMs: 0, gain: 0.85 }],
    roughness: { hz: 45, depth: 0.3 },
    // Slowing dulls the consonants, and this brings them back.
    filters: [{ type: 'peaking', hz: 2400, db: 6 }],
  },
  Witch: {
    speed: 1.2,
    layers: [{ delayMs: 0, gain: 0.72, vibrato: { hz: 7.5, depth: 0.07 } }],
    roughness: { hz: 85, depth: 0.3 },
    filters: [
      { type: 'highpass', hz: 300 },
      { type: 'peaking', hz: 2000, db: 7 },
    ],
  },
  Ghost: {
    speed: 0.9,
    layers: [
      { delayMs: 0, gain: 1, vibrato: { hz: 4.5, depth: 0.05 } },
      { delayMs: 230, gain: 0.16, vibrato: { hz: 3.7, depth: 0.06 } },
      { delayMs: 460, gain: 0.08, vibrato: { hz: 3.1, depth: 0.06 } },
      { delayMs: 700, gain: 0.04, vibrato: { hz: 2.3, depth: 0.06 } },
    ],
    filters: [{ type: 'highpass', hz: 180 }],
  },
  Squeaky: {
    speed: 1.42,
    layers: [{ delayMs: 0, gain: 0.95 }],
    // A sped-up "s" would whistle.
    filters: [{ type: 'lowpass', hz: 9000 }],
  },
} satisfies Record<string, Voice>;

export type VoiceName = keyof typeof VOICE_TABLE;
export const VOICES: Record<VoiceName, Voice> = VOICE_TABLE;
export const VOICE_NAMES = Object.keys(VOICES) as VoiceName[];
