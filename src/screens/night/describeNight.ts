import type { NightEnding, NightState } from '../../playback/night';

const ENDINGS: Record<NightEnding, string> = {
  lastSong: 'That was the last song',
  stopTime: 'Stopped for the night',
  nothingPlays: 'None of these songs will play',
};

export function describeNight({ show, phase, ending, skipped }: NightState): string {
  const playing = phase === 'pause' ? `Next: ${show.name}` : show.name;
  const headline = ending ? ENDINGS[ending] : playing;
  if (skipped.length === 0) return headline;
  return `${headline}\nSkipped: ${skipped.map(({ name }) => name).join(', ')}`;
}
