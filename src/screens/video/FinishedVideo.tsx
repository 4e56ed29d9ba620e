import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { VIDEO_HELP } from './help';
import { SaveButton } from './SaveButton';
import { ShareButton } from './ShareButton';
import { Showing } from './Showing';
import { useApp } from '../../components/app/useApp';
import { describeVideo } from '../../components/video/videoNames';
import type { RenderJob } from '../../show/render';
import { HelpButton } from '../../ui/HelpButton';
import { Note } from '../../ui/Note';
import { Prompt } from '../../ui/Prompt';
import { RoundButton } from '../../ui/RoundButton';
import { colors, space } from '../../ui/theme';
import { videoPath } from '../../video/videoFiles';

export function FinishedVideo({ job, onDelete }: { job: RenderJob; onDelete: () => void }) {
  const { Player } = useApp().services.video;
  const [asking, setAsking] = useState(false);
  const path = videoPath(job);

  return (
    <Showing
      aspect={job.aspect}
      picture={() => <Player path={path} />}
      actions={
        <>
          <RoundButton
            icon="trash-can-outline"
            label="Delete video"
            onPress={() => setAsking(true)}
          />
          <HelpButton topic={VIDEO_HELP.remove} />
        </>
      }
    >
      <Text variant="titleLarge" role="heading" accessibilityLiveRegion="polite">
        Your video is ready
      </Text>
      <Text variant="bodyMedium" style={styles.facts}>
        {describeVideo(job)}
      </Text>
      {job.playlist && (
        <Note icon="usb-flash-drive-outline">
          Share it to a USB drive, and set the projector to repeat it.
        </Note>
      )}
      <SaveButton path={path} />
      <ShareButton path={path} />
      {asking && (
        <Prompt
          title="Delete this video?"
          message={VIDEO_HELP.remove.body}
          confirm={{ label: 'Delete', destructive: true, onPress: onDelete }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </Showing>
  );
}

const styles = StyleSheet.create({
  facts: { color: colors.mist, marginTop: -space.xs, marginBottom: space.s },
});
