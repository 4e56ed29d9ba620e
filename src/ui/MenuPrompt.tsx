import { View } from 'react-native';
import { List } from 'react-native-paper';

import { ignoringDoubleTaps } from './doubleTaps';
import { Prompt } from './Prompt';
import { colors } from './theme';

interface MenuItem {
  label: string;
  icon: string;
  destructive?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  items: MenuItem[];
  onDismiss: () => void;
}

/** A dialog of things to do. Choosing one closes it. */
export function MenuPrompt({ title, items, onDismiss }: Props) {
  return (
    <Prompt title={title} onDismiss={onDismiss}>
      <View>
        {items.map(({ label, icon, destructive, onPress }, index) => {
          const color = destructive ? colors.danger : colors.moon;
          return (
            <List.Item
              key={index}
              role="button"
              aria-label={label}
              title={label}
              titleNumberOfLines={2}
              titleStyle={{ color }}
              left={() => <List.Icon icon={icon} color={color} />}
              onPress={ignoringDoubleTaps(() => {
                onDismiss();
                onPress();
              })}
            />
          );
        })}
      </View>
    </Prompt>
  );
}
