import type { ShowAction } from './ShowCard';
import type { Show } from '../../show/show';
import { MenuPrompt } from '../../ui/MenuPrompt';

const OPTIONS = [
  { action: 'sing', label: 'Sing this', icon: 'microphone' },
  { action: 'send', label: 'Send', icon: 'share-variant' },
  { action: 'rename', label: 'Rename', icon: 'pencil-outline' },
  { action: 'duplicate', label: 'Duplicate', icon: 'content-copy' },
  { action: 'changeSong', label: 'Change song', icon: 'swap-horizontal' },
  { action: 'delete', label: 'Delete', icon: 'trash-can-outline', destructive: true },
] as const;

interface Props {
  show: Show;
  onAction: (action: ShowAction, show: Show) => void;
  onDismiss: () => void;
}

export function ShowOptions({ show, onAction, onDismiss }: Props) {
  const items = OPTIONS.map((option) => ({
    ...option,
    onPress: () => onAction(option.action, show),
  }));

  return <MenuPrompt title={show.name} items={items} onDismiss={onDismiss} />;
}
