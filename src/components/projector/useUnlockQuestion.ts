import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Question } from './QuestionBar';
import type { Navigation } from '../../screens/routes';
import { useApp } from '../app/useApp';

/** Asked when the free minute ends, since the Unlock screen itself would light the porch. */
export function useUnlockQuestion(): Question | undefined {
  const { onEvent } = useApp().performance;
  const navigation = useNavigation<Navigation>();
  const [asked, setAsked] = useState(false);
  useEffect(() => onEvent((event) => event === 'freeMinuteOver' && setAsked(true)), [onEvent]);
  if (!asked) return undefined;

  function unlock() {
    setAsked(false);
    navigation.navigate('Unlock', { limit: 'playback' });
  }

  return {
    title: 'That was the free minute.',
    message: 'The full version plays whole songs.',
    confirm: { label: 'Unlock', onPress: unlock },
    dismissLabel: 'Not now',
    onDismiss: () => setAsked(false),
  };
}
