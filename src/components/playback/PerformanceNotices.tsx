import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Navigation } from '../../screens/routes';
import { useNotify } from '../../ui/Notices';
import { useProjecting } from '../../ui/Projecting';
import { useApp } from '../app/useApp';

const MESSAGES = {
  speakerBusy: 'The speaker is busy. Try again after the call or alarm.',
  cannotPlay: "Couldn't play this song. Check its card in the Library, and your free space.",
};

/** Tells the user why the performance has stopped. */
export function PerformanceNotices() {
  const { performance } = useApp();
  const navigation = useNavigation<Navigation>();
  const notify = useNotify();
  const projecting = useProjecting();

  useEffect(
    () =>
      performance.onEvent((event) => {
        if (event !== 'freeMinuteOver') notify(MESSAGES[event]);
        // The projector asks first.
        else if (!projecting) navigation.navigate('Unlock', { limit: 'playback' });
      }),
    [navigation, notify, performance, projecting],
  );
  return null;
}
