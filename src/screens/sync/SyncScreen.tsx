import { SYNC_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { ClickStage } from '../../components/playback/ClickStage';
import { useOffset } from '../../components/playback/useOffset';
import { usePlayback } from '../../components/playback/usePlayback';
import { DEFAULT_PUMPKINS } from '../../show/characters';
import { MAX_OFFSET_MS, MIN_OFFSET_MS } from '../../show/settings';
import { lineUp } from '../../stage/layout';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { Field } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { SliderField } from '../../ui/SliderField';

/** About the least change that people can tell. */
const NUDGE_MS = 20;

const FACES = DEFAULT_PUMPKINS.slice(0, 1).map(({ face }) => face);
const LAYOUT = lineUp(DEFAULT_PUMPKINS, 1);

export function SyncScreen() {
  const { offsetMs, setOffset, speakerName } = useOffset();
  const { clock, playing, play, pause } = usePlayback(useApp().performance.clickPlayer);
  const title = speakerName ? `Offset for ${speakerName}` : SYNC_HELP.offset.title;
  const nudge = (ms: number) => setOffset(offsetMs + ms);

  const playButton = (
    <ActionButton
      label={playing ? 'Stop the click' : 'Play the click'}
      icon={playing ? 'stop' : 'play'}
      emphasis="main"
      help={SYNC_HELP.click}
      onPress={playing ? pause : play}
    />
  );

  return (
    <Screen
      title="Sync the sound"
      stage={<ClickStage clock={clock} faces={FACES} layout={LAYOUT} />}
      footer={playButton}
    >
      <Field help={SYNC_HELP.verdict}>
        <ButtonRow>
          <ActionButton repeats label="Too early" onPress={() => nudge(NUDGE_MS)} />
          <ActionButton repeats label="Too late" onPress={() => nudge(-NUDGE_MS)} />
        </ButtonRow>
      </Field>
      <SliderField
        help={{ ...SYNC_HELP.offset, title }}
        value={offsetMs}
        min={MIN_OFFSET_MS}
        max={MAX_OFFSET_MS}
        step={10}
        format={(ms) => (ms > 0 ? `+${ms} ms` : `${ms} ms`)}
        onChange={setOffset}
      />
    </Screen>
  );
}
