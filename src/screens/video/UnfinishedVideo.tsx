import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { VIDEO_HELP } from './help';
import { LatestFrame } from './LatestFrame';
import { Showing } from './Showing';
import { timeLeft } from './timeLeft';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import type { RenderJob } from '../../show/render';
import { ActionButton } from '../../ui/ActionButton';
import { ProgressLine } from '../../ui/ProgressLine';
import { colors, space } from '../../ui/theme';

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
    <Showing aspect={job.aspect} picture={picture}>
      <Text variant="titleLarge" role="heading">
        Making your video…
      </Text>
      <ProgressLine label="Making your video" progress={percent / 100} />
      <View style={styles.readout}>
        <Text variant="bodyMedium" numberOfLines={1} style={styles.figure}>
          {isWaiting ? 'Waiting its turn…' : timeLeft(progress)}
        </Text>
        <Text variant="bodyMedium" style={styles.figure}>
          {percent}%
        </Text>
      </View>
      <ActionButton label="Cancel" help={VIDEO_HELP.cancel} onPress={onCancel} />
    </Showing>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: space.s },
  figure: { flexShrink: 1, color: colors.mist, fontVariant: ['tabular-nums'] },
});
