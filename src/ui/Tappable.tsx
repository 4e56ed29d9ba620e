import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { ignoringDoubleTaps } from './doubleTaps';

interface Props extends Omit<TouchableRippleProps, 'onPress'> {
  /** Takes quick taps one after another. */
  repeats?: boolean;
  onPress: () => void;
}

/** Any area that can be tapped, and shows it. */
export function Tappable({ repeats, onPress, ...ripple }: Props) {
  return <TouchableRipple {...ripple} onPress={ignoringDoubleTaps(onPress, { repeats })} />;
}
