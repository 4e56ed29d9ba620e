import { useState } from 'react';

import { VIDEO_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { ActionButton } from '../../ui/ActionButton';
import { useNotify } from '../../ui/Notices';
import { Prompt } from '../../ui/Prompt';

interface Props {
  path: string;
  afterReminder: (proceed: () => void) => void;
}

export function SaveButton({ path, afterReminder }: Props) {
  const { sharing, system } = useApp().services;
  const notify = useNotify();
  const [state, setState] = useState<'ready' | 'saving' | 'saved' | 'denied'>('ready');

  async function save() {
    setState('saving');
    try {
      setState(await sharing.saveVideoToPhotos(path));
    } catch {
      setState('ready');
      notify("Couldn't save to Photos. Check that the phone has free space.");
    }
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
        onPress={() => afterReminder(save)}
      />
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
