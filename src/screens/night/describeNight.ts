import { formatTimeOfDay } from '../../lib/formatTimeOfDay';
import type { NightEnding, NightState } from '../../playback/night/night';
import type { Playlist } from '../../show/playlist';

const ENDINGS: Record<NightEnding, string> = {
  lastSong: 'That was the last song',
  stopTime: 'Stopped for the night. Play gives one more song.',
  nothingPlays: 'None of these songs will play',
  exit: 'Good night',
};

function headline(state: NightState, { startMinute }: Playlist): string {
  const { step, phase, ending, nextShow, microphoneDenied } = state;
  if (ending) return ENDINGS[ending];
  if (phase === 'early') return `Starts at ${formatTimeOfDay(startMinute ?? 0)}`;
  if (phase === 'asleep') {
    return microphoneDenied
      ? 'The microphone is off, so only a tap wakes them'
      : 'Waiting for a visitor';
  }
  const isBetweenSongs = phase === 'pause' || step.kind === 'joke';
  return isBetweenSongs && nextShow ? `Next: ${nextShow.name}` : step.show.name;
}

export function describeNight(state: NightState, playlist: Playlist): string {
  const skipped = state.skipped.map(({ name }) => name).join(', ');
  return headline(state, playlist) + (skipped && `\nSkipped: ${skipped}`);
}
