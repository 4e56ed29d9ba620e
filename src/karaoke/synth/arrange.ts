import { FADE_LENGTHS, gainOf, heldLevelAt, type Tone, tonesOf } from './tones';
import { percentile } from '../../analysis/series';
import { forEachPaced } from '../../lib/uiBreaks';
import type { MidiSong } from '../midi/readMidi';

/** A MIDI song made ready for the synthesizer. */
export interface Arrangement {
  /** By start time. */
  tones: Tone[];
  /** Brings a lone flute and a full orchestra to the same comfortable level. */
  gain: number;
  /** Until the last tone has died away. */
  durationMs: number;
  /** The key change. It is made as each tone sounds, so that it costs nothing to choose. */
  semitones: number;
}

/** Twice what General MIDI asks of a synthesizer, and few enough for a phone's audio thread. */
export const MAX_VOICES = 48;

/** A tone that gives up its voice fades over this long, so that it doesn't click. */
const YIELD_MS = 20;

/** The loud passages' combined gain. It leaves room for peaks, and for the singer on top. */
const LOUD_GAIN = 0.28;
const LOUD_PERCENTILE = 0.95;

export async function arrange({ notes, durationMs }: MidiSong): Promise<Arrangement> {
  const tones: Tone[] = [];
  const claimVoice = createVoices();
  await forEachPaced(notes, (note) => {
    for (const tone of tonesOf(note)) if (claimVoice(tone)) tones.push(tone);
  });

  const powerWith = createPowerMeter();
  const powers: number[] = [];
  await forEachPaced(tones, (tone) => {
    powers.push(powerWith(tone));
    durationMs = Math.max(durationMs, tone.endMs);
  });
  const loud = Math.sqrt(percentile(powers, LOUD_PERCENTILE));
  return { tones, gain: loud > 0 ? LOUD_GAIN / loud : 0, durationMs, semitones: 0 };
}

/** When every voice is busy, the tone that was let go first, or will be, makes way if it can. */
function createVoices() {
  let sounding: Tone[] = [];
  return function claimVoice(tone: Tone): boolean {
    if (sounding.length === MAX_VOICES) {
      sounding = sounding.filter(({ endMs }) => endMs > tone.startMs);
    }
    if (sounding.length === MAX_VOICES) {
      const fadeFromMs = tone.startMs - YIELD_MS;
      const yielding = sounding.reduce((a, b) => (b.letGoMs < a.letGoMs ? b : a));
      if (yielding.startMs + yielding.envelope.attackMs >= fadeFromMs) return false;
      cutShort(yielding, Math.min(yielding.letGoMs, fadeFromMs), tone.startMs);
      sounding.splice(sounding.indexOf(yielding), 1);
    }
    sounding.push(tone);
    return true;
  };
}

function cutShort(tone: Tone, letGoMs: number, endMs: number) {
  tone.letGoMs = letGoMs;
  tone.endMs = endMs;
  tone.envelope = { ...tone.envelope, releaseMs: (endMs - letGoMs) / FADE_LENGTHS };
}

/** Unrelated tones add by power. This sums it as each tone starts. */
function createPowerMeter() {
  let held: { tone: Tone; gain: number }[] = [];
  return function powerWith(next: Tone): number {
    const { initial, changes } = next.volume;
    const volume = changes.reduce((most, { value }) => Math.max(most, value), initial);
    held = held.filter(({ tone }) => tone.letGoMs > next.startMs);
    held.push({ tone: next, gain: next.peakGain * gainOf(volume) });
    return held.reduce(
      (sum, { tone, gain }) => sum + (gain * heldLevelAt(tone, next.startMs)) ** 2,
      0,
    );
  };
}
