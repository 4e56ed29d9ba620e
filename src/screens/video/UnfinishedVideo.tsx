import { Text } from 'react-native-paper';

import { VIDEO_HELP } from './help';
import { LatestFrame } from './LatestFrame';
import { timeLeft } from './timeLeft';
import { VideoLayout } from './VideoLayout';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import type { RenderJob } from '../../show/render';
import { ActionButton } from '../../ui/ActionButton';
import { CaptionedProgress } from '../../ui/ProgressLine';

interface Props {
  job: RenderJob;
  onCancel: () => void;
}

/** Shows the frame that the job has come to, and how long the rest will take. */
export function UnfinishedVideo({ job, onCancel }: Props) {
  const progress = useSingle(useApp().renders.progress);
  const isWaiting = job.state === 'queued';
  const percent = isWaiting ? 0 : progress.percent;

  const picture = (width: number) =>
    !isWaiting && progress.jpeg && <LatestFrame jpeg={progress.jpeg} width={width} />;

  return (
    <VideoLayout aspect={job.aspect} picture={picture}>
      <Text variant="titleLarge" role="heading">
        Making your video…
      </Text>
      <CaptionedProgress
        label="Making your video"
        caption={isWaiting ? 'Waiting its turn…' : timeLeft(progress)}
        progress={percent / 100}
      />
      <ActionButton label="Cancel" help={VIDEO_HELP.cancel} onPress={onCancel} />
    </VideoLayout>
  );
}
