import { useState } from 'react';

import { BackupRows } from './backup/BackupRows';
import { OldLibrarySection } from './backup/OldLibrarySection';
import { ClearCacheRow } from './ClearCacheRow';
import { SETTINGS_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { useOffset } from '../../components/playback/useOffset';
import { MAX_RECORDING_DELAY_MS } from '../../show/settings';
import { ActionRow } from '../../ui/ActionRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SliderField } from '../../ui/SliderField';
import { SwitchField } from '../../ui/SwitchField';
import type { ScreenProps } from '../routes';
import { UNLOCK_HELP } from '../unlock/help';
import { RestorePrompt } from '../unlock/RestorePrompt';

const EYE_SETTINGS = ['blink', 'glance', 'followSinger'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { library, settings } = useApp();
  const values = useSingle(library.settings);
  const { fullUnlocked } = useSingle(library.entitlement);
  const { offsetMs } = useOffset();
  const [restoring, setRestoring] = useState(false);

  return (
    <Screen title="Settings">
      <Section title="Purchase">
        <ActionRow
          help={SETTINGS_HELP.fullVersion}
          detail={fullUnlocked ? 'Unlocked' : 'Unlock'}
          onPress={() => navigation.navigate('Unlock')}
        />
        <ActionRow help={UNLOCK_HELP.restore} onPress={() => setRestoring(true)} />
      </Section>

      <Section title="Your shows">
        <BackupRows />
        <ClearCacheRow />
      </Section>
      <OldLibrarySection />

      <Section title="Eyes">
        {EYE_SETTINGS.map((name) => (
          <SwitchField
            key={name}
            help={SETTINGS_HELP[name]}
            value={values[name]}
            onChange={(on) => settings.switchEyes(name, on)}
          />
        ))}
      </Section>

      <Section title="Sound and picture">
        <ActionRow
          help={SETTINGS_HELP.sync}
          detail={`Offset ${offsetMs} ms`}
          onPress={() => navigation.navigate('Sync')}
        />
        <SliderField
          help={SETTINGS_HELP.recordingDelay}
          value={values.recordingDelayMs}
          min={0}
          max={MAX_RECORDING_DELAY_MS}
          step={10}
          format={(ms) => `${ms} ms`}
          onChange={settings.setRecordingDelay}
        />
      </Section>

      <Section title="About">
        <ActionRow help={SETTINGS_HELP.help} onPress={() => navigation.navigate('Help')} />
        <ActionRow help={SETTINGS_HELP.privacy} onPress={() => navigation.navigate('Privacy')} />
        <ActionRow help={SETTINGS_HELP.licenses} onPress={() => navigation.navigate('Licenses')} />
      </Section>

      <RestorePrompt visible={restoring} onClose={() => setRestoring(false)} />
    </Screen>
  );
}
