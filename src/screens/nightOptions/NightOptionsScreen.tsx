import { GreetingFields } from './GreetingFields';
import { NIGHT_OPTIONS_HELP as HELP } from './help';
import { TimeFields } from './TimeFields';
import { VisitorsField } from './VisitorsField';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { formatTime } from '../../lib/formatTime';
import { type Playlist, SHORTEST_PAUSE_SECONDS } from '../../show/playlist';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { StepperField } from '../../ui/StepperField';
import { SwitchField } from '../../ui/SwitchField';
import { space } from '../../ui/theme';

const PAUSES_SECONDS = [SHORTEST_PAUSE_SECONDS, 5, 10, 20, 30, 60, 120, 300];

const BETWEEN_SONGS: Choice<Playlist['betweenSongs']>[] = [
  { value: 'jokes', label: 'Joke', icon: 'emoticon-lol-outline' },
  { value: 'idle', label: 'Rest', icon: 'sleep' },
  { value: 'dark', label: 'Go dark', icon: 'weather-night' },
];

export function NightOptionsScreen() {
  const app = useApp();
  const playlist = useSingle(app.library.playlist);
  const change = app.playlist.changeOptions;

  const pauseFields = (
    <>
      <StepperField
        help={HELP.pause}
        value={PAUSES_SECONDS.indexOf(playlist.pauseSeconds)}
        min={0}
        max={PAUSES_SECONDS.length - 1}
        format={() => formatTime(playlist.pauseSeconds * 1000)}
        onChange={(index) => change({ pauseSeconds: PAUSES_SECONDS[index] })}
      />
      <ChoiceField
        help={HELP.betweenSongs}
        choices={BETWEEN_SONGS}
        value={playlist.betweenSongs}
        onChange={(betweenSongs) => change({ betweenSongs })}
      />
    </>
  );

  return (
    <Screen title="Options">
      <Section title="When" gap={space.xs}>
        <TimeFields
          switchHelp={HELP.startTime}
          timeHelp={HELP.startAt}
          minute={playlist.startMinute}
          usualMinute={18 * 60}
          onChange={(startMinute) => change({ startMinute })}
        />
        <TimeFields
          switchHelp={HELP.stopTime}
          timeHelp={HELP.stopAt}
          minute={playlist.stopMinute}
          usualMinute={22 * 60}
          onChange={(stopMinute) => change({ stopMinute })}
        />
        <VisitorsField value={playlist.waitForVisitors} />
      </Section>

      <Section title="Order" gap={space.xs}>
        <SwitchField
          help={HELP.shuffle}
          value={playlist.shuffle}
          onChange={(shuffle) => change({ shuffle })}
        />
        <SwitchField help={HELP.loop} value={playlist.loop} onChange={(loop) => change({ loop })} />
      </Section>

      <Section title="Between songs" gap={space.xs}>
        {!playlist.waitForVisitors && pauseFields}
        <GreetingFields playlist={playlist} />
      </Section>
    </Screen>
  );
}
