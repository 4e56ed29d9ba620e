import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { ProgressPrompt } from '../../ui/ProgressPrompt';
import { Prompt } from '../../ui/Prompt';

const WORDS = {
  backup: {
    working: 'Backing up…',
    next: 'Next, save the file somewhere off this phone, such as a cloud drive.',
    failed: "Couldn't back up",
  },
  show: {
    working: 'Packing the show…',
    next: 'Whoever gets the file can open it with this app.',
    failed: "Couldn't send this show",
  },
};

/** Shows over any screen while Back up or Send writes its file, or once it has failed. */
export function ExportPrompt() {
  const { exporter } = useApp();
  const status = useSingle(exporter.status);
  if (!status) return null;

  const { working, next, failed } = WORDS[status.kind];
  if ('problem' in status) {
    return (
      <Prompt
        title={failed}
        message={status.problem}
        dismissLabel="OK"
        onDismiss={exporter.dismiss}
      />
    );
  }
  return (
    <ProgressPrompt
      title={working}
      message={next}
      progress={status.done}
      onCancel={exporter.dismiss}
    />
  );
}
