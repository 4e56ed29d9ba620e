import { useState } from 'react';

import { RIGHTS_REMINDER, VIDEO_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { ActionButton } from '../../ui/ActionButton';
import { useNotify } from '../../ui/Notices';
import { Prompt } from '../../ui/Prompt';

/** Opens the share sheet. The first time, a reminder about music rights comes before it. */
export function ShareButton({ path }: { path: string }) {
  const { services, library, settings } = useApp();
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

  function acceptReminder() {
    settings.acceptRightsReminder();
    share();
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
        <Prompt
          title="Before you share"
          message={RIGHTS_REMINDER}
          confirm={{ label: 'Continue', onPress: acceptReminder }}
          onDismiss={() => setState('ready')}
        />
      )}
    </>
  );
}
