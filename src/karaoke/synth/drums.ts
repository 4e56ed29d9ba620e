/** One part of a drum's sound: a skin that drops to its pitch, or a rattle of filtered noise. */
export interface DrumPart {
  kind: 'skin' | 'highpass' | 'bandpass';
  hz: number;
  decayMs: number;
  level: number;
}

const part = (kind: DrumPart['kind'], hz: number, decayMs: number, level: number): DrumPart => ({
  kind,
  hz,
  decayMs,
  level,
});

/** The General MIDI kit, by key. */
const KIT = {
  kick: { keys: [35, 36], parts: [part('skin', 58, 90, 0.75), part('bandpass', 1500, 6, 0.3)] },
  snare: { keys: [38, 40], parts: [part('skin', 185, 40, 0.5), part('bandpass', 3200, 60, 1.1)] },
  stick: { keys: [31, 37, 75, 76, 77, 85], parts: [part('skin', 950, 14, 1.55)] },
  clap: { keys: [39], parts: [part('bandpass', 1300, 50, 2.4)] },
  closedHat: { keys: [42, 44], parts: [part('highpass', 7500, 22, 0.45)] },
  openHat: { keys: [46], parts: [part('highpass', 7000, 130, 0.25)] },
  lowTom: { keys: [41, 43, 86, 87], parts: [part('skin', 90, 150, 1.05)] },
  middleTom: { keys: [45, 47], parts: [part('skin', 125, 130, 0.9)] },
  highTom: { keys: [48, 50], parts: [part('skin', 170, 110, 0.8)] },
  crash: { keys: [49, 52, 55, 57], parts: [part('highpass', 4200, 420, 0.3)] },
  ride: { keys: [51, 53, 59], parts: [part('highpass', 8500, 260, 0.2)] },
  shaker: { keys: [54, 58, 69, 70, 73, 74, 82, 83], parts: [part('bandpass', 7000, 40, 1.2)] },
  cowbell: { keys: [56, 67, 68], parts: [part('skin', 560, 60, 0.6), part('skin', 845, 50, 0.45)] },
  highConga: { keys: [60, 62, 63, 65], parts: [part('skin', 330, 50, 1.05)] },
  lowConga: { keys: [61, 64, 66], parts: [part('skin', 220, 65, 1.2)] },
  triangle: { keys: [80, 81], parts: [part('skin', 4200, 220, 0.3)] },
  whistle: { keys: [71, 72], parts: [part('skin', 2300, 110, 0.4)] },
  cuica: { keys: [78, 79], parts: [part('skin', 480, 80, 0.7)] },
};

export function drumFor(key: number): DrumPart[] {
  return Object.values(KIT).find(({ keys }) => keys.includes(key))?.parts ?? [];
}
