import { useState } from 'react';

import { ClickStage } from './ClickStage';
import { CALIBRATION_HELP } from './help';
import { OffsetField } from './OffsetField';
import { useApp } from '../../components/app/useApp';
import { SPEAKER_BUSY, usePlayback } from '../../components/playback/usePlayback';
import { clamp } from '../../lib/curves';
import { clicks } from '../../playback/madeSounds';
import { createPlayer } from '../../playback/player';
import { MAX_OFFSET_MS } from '../../show/settings';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { Field } from '../../ui/Field';
import { useNotify } from '../../ui/Notices';
import { Screen } from '../../ui/Screen';

/** About the least change that people can tell. */
const NUDGE_MS = 20;

export function CalibrationScreen() {
  const { library, services } = useApp();
  const notify = useNotify();
  const [player] = useState(() =>
    createPlayer(services, {
      openSound: async () => clicks(),
      onSpeakerBusy: () => notify(SPEAKER_BUSY),
      onError: () => notify("Couldn't play the click. Try again."),
    }),
  );
  const { clock, playing, play, pause } = usePlayback(player);

  function nudge(ms: number) {
    const offsetMs = clamp(library.settings.get().offsetMs + ms, -MAX_OFFSET_MS, MAX_OFFSET_MS);
    library.settings.update({ offsetMs });
  }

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
          <ActionButton label="Too early" onPress={() => nudge(NUDGE_MS)} />
          <ActionButton label="Too late" onPress={() => nudge(-NUDGE_MS)} />
        </ButtonRow>
      </Field>
      <OffsetField />
    </Screen>
  );
}
