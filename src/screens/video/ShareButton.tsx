import { useState } from 'react';

import { VIDEO_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { RightsReminder } from '../../components/sharing/RightsReminder';
import { ActionButton } from '../../ui/ActionButton';
import { useNotify } from '../../ui/Notices';

/** Opens the share sheet. The first time, a reminder about music rights comes before it. */
export function ShareButton({ path }: { path: string }) {
  const { services, library } = useApp();
  const notify = useNotify();
  const [state, setState] = useState<'ready' | 'reminding' | 'sharing'>('ready');

  function share() {
    // Android throws if a second sheet is asked for while one is open.
    setState('sharing');
    services.sharing
      .shareFile(path, 'video/mp4')
      .catch(() => notify("Couldn't share the video. Try again, or save it to Photos."))
      .finally(() => setState('ready'));
  }

  function shareOrRemind() {
    if (library.settings.get().rightsReminderSeen) share();
    else setState('reminding');
  }

  return (
    <>
      <ActionButton
        emphasis="main"
        icon="share-variant"
        label="Share"
        help={VIDEO_HELP.share}
        disabled={state === 'sharing'}
        onPress={shareOrRemind}
      />
      {state === 'reminding' && (
        <RightsReminder onContinue={share} onDismiss={() => setState('ready')} />
      )}
    </>
  );
}
