import { Switch } from 'react-native-paper';

import { Field } from './Field';
import type { HelpTopic } from './HelpButton';

interface Props {
  help: HelpTopic;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchField({ help, value, onChange }: Props) {
  return (
    <Field
      help={help}
      trailing={<Switch accessibilityLabel={help.title} value={value} onValueChange={onChange} />}
    />
  );
}
