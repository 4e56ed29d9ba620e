import { View } from 'react-native';
import { List } from 'react-native-paper';

import type { ShowAction } from './ShowCard';
import type { Show } from '../../show/show';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { Prompt } from '../../ui/Prompt';
import { colors } from '../../ui/theme';

const OPTIONS = [
  { action: 'sing', label: 'Sing this', icon: 'microphone', color: colors.moon },
  { action: 'send', label: 'Send', icon: 'share-variant', color: colors.moon },
  { action: 'rename', label: 'Rename', icon: 'pencil-outline', color: colors.moon },
  { action: 'duplicate', label: 'Duplicate', icon: 'content-copy', color: colors.moon },
  { action: 'changeSong', label: 'Change song', icon: 'swap-horizontal', color: colors.moon },
  { action: 'delete', label: 'Delete', icon: 'trash-can-outline', color: colors.danger },
] as const;

interface Props {
  show: Show;
  onAction: (action: ShowAction, show: Show) => void;
  onDismiss: () => void;
}

export function ShowOptions({ show, onAction, onDismiss }: Props) {
  return (
    <Prompt title={show.name} onDismiss={onDismiss}>
      <View>
        {OPTIONS.map(({ action, label, icon, color }) => (
          <List.Item
            key={action}
            role="button"
            aria-label={label}
            title={label}
            titleStyle={{ color }}
            left={() => <List.Icon icon={icon} color={color} />}
            onPress={ignoringDoubleTaps(() => onAction(action, show))}
          />
        ))}
      </View>
    </Prompt>
  );
}
