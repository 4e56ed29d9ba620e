import { FailedVideo } from './FailedVideo';
import { FinishedVideo } from './FinishedVideo';
import { UnfinishedVideo } from './UnfinishedVideo';
import { useApp } from '../../components/app/useApp';
import { useRecord } from '../../components/app/useStored';
import { useNotify } from '../../ui/Notices';
import type { ScreenProps } from '../routes';

/** One video, from its first frame to sharing it. */
export function VideoScreen({ route, navigation }: ScreenProps<'Video'>) {
  const { library, renders } = useApp();
  const notify = useNotify();
  const job = useRecord(library.renders, route.params.renderId);
  if (!job) return null;

  const remove = (message: string) => {
    navigation.goBack();
    renders.remove(job).then(
      () => notify(message),
      () => notify("Couldn't delete the video. Try again."),
    );
  };
  const onDelete = () => remove('Video deleted');
  const onCancel = () => remove('Video canceled');

  if (job.state === 'done') return <FinishedVideo job={job} onDelete={onDelete} />;
  if (job.state === 'failed') return <FailedVideo job={job} onDelete={onDelete} />;
  return <UnfinishedVideo job={job} onCancel={onCancel} />;
}
