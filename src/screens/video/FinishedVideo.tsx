import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { VIDEO_HELP } from './help';
import { SaveButton } from './SaveButton';
import { ShareButton } from './ShareButton';
import { VideoLayout } from './VideoLayout';
import { useApp } from '../../components/app/useApp';
import { RightsReminder } from '../../components/sharing/RightsReminder';
import { describeVideo } from '../../components/video/videoNames';
import type { RenderJob } from '../../show/render';
import { HelpButton } from '../../ui/HelpButton';
import { Note } from '../../ui/Note';
import { Prompt } from '../../ui/Prompt';
import { QuietText } from '../../ui/QuietText';
import { RoundButton } from '../../ui/RoundButton';
import { videoPath } from '../../video/videoFiles';

export function FinishedVideo({ job, onDelete }: { job: RenderJob; onDelete: () => void }) {
  const { services, library } = useApp();
  const { Player } = services.video;
  const [asking, setAsking] = useState(false);
  const [reminder, setReminder] = useState<{ proceed: () => void }>();
  const path = videoPath(job);

  function afterReminder(proceed: () => void) {
    if (library.settings.get().rightsReminderSeen) proceed();
    else setReminder({ proceed });
  }

  return (
    <VideoLayout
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
      <View>
        <Text variant="titleLarge" role="heading" accessibilityLiveRegion="polite">
          Your video is ready
        </Text>
        <QuietText variant="bodyMedium">{describeVideo(job)}</QuietText>
      </View>
      {job.playlist && (
        <Note icon="usb-flash-drive-outline">
          Share it to a USB drive, and set the projector to repeat it.
        </Note>
      )}
      <SaveButton path={path} afterReminder={afterReminder} />
      <ShareButton path={path} afterReminder={afterReminder} />
      {reminder && (
        <RightsReminder onContinue={reminder.proceed} onDismiss={() => setReminder(undefined)} />
      )}
      {asking && (
        <Prompt
          title="Delete this video?"
          message={VIDEO_HELP.remove.body}
          confirm={{ label: 'Delete', destructive: true, onPress: onDelete }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </VideoLayout>
  );
}
