import { ClickStage } from './ClickStage';
import { CALIBRATION_HELP } from './help';
import { OffsetField } from './OffsetField';
import { useApp } from '../../components/app/useApp';
import { usePlayback } from '../../components/playback/usePlayback';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { Field } from '../../ui/Field';
import { Screen } from '../../ui/Screen';

/** About the least change that people can tell. */
const NUDGE_MS = 20;

export function CalibrationScreen() {
  const { library, performance, settings } = useApp();
  const { clock, playing, play, pause } = usePlayback(performance.clickPlayer);
  const nudge = (ms: number) => settings.setOffset(library.settings.get().offsetMs + ms);

  const playButton = (
    <ActionButton
      label={playing ? 'Stop the click' : 'Play the click'}
      icon={playing ? 'stop' : 'play'}
      emphasis="main"
      help={CALIBRATION_HELP.click}
      onPress={playing ? pause : play}
    />
  );

  return (
    <Screen title="Sync the sound" stage={<ClickStage clock={clock} />} footer={playButton}>
      <Field help={CALIBRATION_HELP.verdict}>
        <ButtonRow>
          <ActionButton repeats label="Too early" onPress={() => nudge(NUDGE_MS)} />
          <ActionButton repeats label="Too late" onPress={() => nudge(-NUDGE_MS)} />
        </ButtonRow>
      </Field>
      <OffsetField />
    </Screen>
  );
}
