import { useState } from 'react';

import { PLAYLIST_HELP } from './help';
import { formatTime } from '../../lib/formatTime';
import { nextTimeOfDay } from '../../playback/stopTime';
import type { Playlist } from '../../show/playlist';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import { Note } from '../../ui/Note';
import { StepperField } from '../../ui/StepperField';
import { SwitchField } from '../../ui/SwitchField';

const PAUSES_SECONDS = [2, 5, 10, 20, 30, 60, 120, 300];

const BETWEEN_SONGS: Choice<Playlist['betweenSongs']>[] = [
  { value: 'idle', label: 'Look around', icon: 'eye-outline' },
  { value: 'dark', label: 'Go dark', icon: 'weather-night' },
];

const DAY_MINUTES = 24 * 60;
const STOP_STEP_MINUTES = 15;
const USUAL_STOP_MINUTE = 22 * 60;

/** A stop time further off than this has most likely just gone by. */
const LONGEST_NIGHT_MS = 18 * 3_600_000;

const formatTimeOfDay = (minute: number) =>
  new Date(2000, 0, 1, 0, minute).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });

interface Props {
  playlist: Playlist;
  onChange: (changes: Partial<Playlist>) => void;
}

export function NightFields({ playlist, onChange }: Props) {
  const { loop, pauseSeconds, betweenSongs, stopMinute } = playlist;
  const [openedAtMs] = useState(Date.now);
  const hasGoneBy =
    stopMinute !== null && nextTimeOfDay(stopMinute, openedAtMs) - openedAtMs > LONGEST_NIGHT_MS;

  return (
    <>
      <SwitchField
        help={PLAYLIST_HELP.loop}
        value={loop}
        onChange={(on) => onChange({ loop: on })}
      />
      <StepperField
        help={PLAYLIST_HELP.pause}
        value={PAUSES_SECONDS.indexOf(pauseSeconds)}
        min={0}
        max={PAUSES_SECONDS.length - 1}
        format={() => (pauseSeconds === 0 ? 'None' : formatTime(pauseSeconds * 1000))}
        onChange={(index) => onChange({ pauseSeconds: PAUSES_SECONDS[index] ?? 0 })}
      />
      {pauseSeconds > 0 && (
        <ChoiceField
          help={PLAYLIST_HELP.betweenSongs}
          choices={BETWEEN_SONGS}
          value={betweenSongs}
          onChange={(value) => onChange({ betweenSongs: value })}
        />
      )}
      <SwitchField
        help={PLAYLIST_HELP.stopTime}
        value={stopMinute !== null}
        onChange={(on) => onChange({ stopMinute: on ? USUAL_STOP_MINUTE : null })}
      />
      {stopMinute !== null && (
        <StepperField
          help={PLAYLIST_HELP.stopAt}
          value={stopMinute}
          min={-Infinity}
          max={Infinity}
          step={STOP_STEP_MINUTES}
          format={formatTimeOfDay}
          onChange={(minute) => onChange({ stopMinute: (minute + DAY_MINUTES) % DAY_MINUTES })}
        />
      )}
      {hasGoneBy && (
        <Note icon="clock-alert-outline">
          That time has gone by, so the show would play until it comes around again.
        </Note>
      )}
    </>
  );
}
