import { useState } from 'react';

import { VIDEO_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { RightsReminder } from '../../components/sharing/RightsReminder';
import { ActionButton } from '../../ui/ActionButton';
import { useNotify } from '../../ui/Notices';
import { Prompt } from '../../ui/Prompt';

export function SaveButton({ path }: { path: string }) {
  const { services, library } = useApp();
  const { sharing, system } = services;
  const notify = useNotify();
  const [state, setState] = useState<'ready' | 'reminding' | 'saving' | 'saved' | 'denied'>(
    'ready',
  );

  async function save() {
    setState('saving');
    try {
      setState(await sharing.saveVideoToPhotos(path));
    } catch {
      setState('ready');
      notify("Couldn't save to Photos. Check that the phone has free space.");
    }
  }

  function saveOrRemind() {
    if (library.settings.get().rightsReminderSeen) void save();
    else setState('reminding');
  }

  function openSettings() {
    setState('ready');
    void system.openSettings();
  }

  return (
    <>
      <ActionButton
        icon={state === 'saved' ? 'check' : 'tray-arrow-down'}
        label={state === 'saved' ? 'Saved to Photos' : 'Save to Photos'}
        help={VIDEO_HELP.save}
        loading={state === 'saving'}
        disabled={state !== 'ready'}
        onPress={saveOrRemind}
      />
      {state === 'reminding' && (
        <RightsReminder onContinue={() => void save()} onDismiss={() => setState('ready')} />
      )}
      {state === 'denied' && (
        <Prompt
          title="Photos access is off"
          message="Allow this app to add to Photos in your phone's settings. The video is safe here, and you can still share it."
          confirm={{ label: 'Open settings', onPress: openSettings }}
          dismissLabel="Not now"
          onDismiss={() => setState('ready')}
        />
      )}
    </>
  );
}
