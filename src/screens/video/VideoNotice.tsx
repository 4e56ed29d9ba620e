import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useApp } from '../../components/app/useApp';
import { nameOfVideo } from '../../components/video/videoNames';
import { useNotify } from '../../ui/Notices';

/** Tells of a video that ends while the user is on another screen. */
export function VideoNotice() {
  const { library, renders } = useApp();
  const navigation = use(NavigationContainerRefContext);
  const notify = useNotify();

  useEffect(
    () =>
      renders.onEnded((job) => {
        const params = navigation?.getCurrentRoute()?.params ?? {};
        if ('renderId' in params && params.renderId === job.id) return;
        const outcome = job.state === 'done' ? 'is ready' : "didn't finish";
        notify(
          `Your video of ${nameOfVideo(library.shows, job)} ${outcome}. Find it at the top of the Library.`,
        );
      }),
    [library, navigation, notify, renders],
  );
  return null;
}
