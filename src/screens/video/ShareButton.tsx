import { useState } from 'react';

import { VIDEO_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { ActionButton } from '../../ui/ActionButton';
import { useNotify } from '../../ui/Notices';

interface Props {
  path: string;
  afterReminder: (proceed: () => void) => void;
}

export function ShareButton({ path, afterReminder }: Props) {
  const { sharing } = useApp().services;
  const notify = useNotify();
  const [sheetIsOpen, setSheetIsOpen] = useState(false);

  function share() {
    setSheetIsOpen(true);
    sharing
      .shareFile(path, 'video/mp4')
      .catch(() => notify("Couldn't share the video. Try again, or save it to Photos."))
      .finally(() => setSheetIsOpen(false));
  }

  return (
    <ActionButton
      emphasis="main"
      icon="share-variant"
      label="Share"
      help={VIDEO_HELP.share}
      // Android throws if a second sheet is asked for while one is open.
      disabled={sheetIsOpen}
      onPress={() => afterReminder(share)}
    />
  );
}
