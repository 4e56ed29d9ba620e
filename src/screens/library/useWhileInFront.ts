import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** A stored value that waits while the screen is covered, so that edits elsewhere render nothing here. */
export function useWhileInFront<Value>(
  subscribe: (listener: () => void) => () => void,
  get: () => Value,
): Value {
  const [value, setValue] = useState(get);
  useFocusEffect(
    useCallback(() => {
      const update = () => setValue(get());
      update();
      return subscribe(update);
    }, [get, subscribe]),
  );
  return value;
}
