import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { MAKING_HELP } from './help';
import { ASPECT_NAMES, describeVideo, nameOfVideo } from './videoNames';
import type { Navigation } from '../../screens/routes';
import type { RenderJob } from '../../show/render';
import { ActionButton } from '../../ui/ActionButton';
import { HelpButton } from '../../ui/HelpButton';
import { Prompt } from '../../ui/Prompt';
import { QuietText } from '../../ui/QuietText';
import { RoundButton } from '../../ui/RoundButton';
import { Tappable } from '../../ui/Tappable';
import { colors, radius, space } from '../../ui/theme';
import { useApp } from '../app/useApp';
import { useRecords } from '../app/useStored';

const WHEN = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' } as const;

function statusOf({ state, createdAt }: RenderJob): string {
  if (state === 'done') return new Date(createdAt).toLocaleString(undefined, WHEN);
  return state === 'failed' ? "Didn't finish" : 'Being made…';
}

/** A button that lists a show's videos, or else all, newest first. It appears with the first one. */
export function VideosButton({ showId }: { showId?: string }) {
  const { navigate } = useNavigation<Navigation>();
  const [open, setOpen] = useState(false);
  const jobs = useRecords(useApp().library.renders)
    .filter((job) => !showId || job.showId === showId)
    .sort((a, b) => b.createdAt - a.createdAt);
  if (jobs.length === 0) return null;

  function openVideo(renderId: string) {
    setOpen(false);
    navigate('Video', { renderId });
  }

  const button = {
    icon: 'play-box-multiple-outline',
    label: `Videos (${jobs.length})`,
    onPress: () => setOpen(true),
  };

  return (
    <>
      {showId ? <ActionButton emphasis="plain" {...button} /> : <RoundButton {...button} />}
      {showId && <HelpButton topic={MAKING_HELP.videos} />}
      {open && (
        <Prompt
          title={MAKING_HELP.videos.title}
          dismissLabel="Close"
          onDismiss={() => setOpen(false)}
        >
          {jobs.map((job) => (
            <VideoRow key={job.id} job={job} onPress={() => openVideo(job.id)} />
          ))}
        </Prompt>
      )}
    </>
  );
}

function VideoRow({ job, onPress }: { job: RenderJob; onPress: () => void }) {
  const name = nameOfVideo(useApp().library.shows, job);
  const title = describeVideo(job);
  const status = statusOf(job);
  return (
    <Tappable
      borderless
      role="button"
      aria-label={`${title}, ${ASPECT_NAMES[job.aspect]}, ${name}, ${status}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <Icon source="play-circle-outline" size={28} color={colors.lantern} />
        <View style={styles.words}>
          <Text variant="bodyLarge" numberOfLines={1}>
            {name}
          </Text>
          <QuietText variant="bodyMedium">{title}</QuietText>
          <QuietText variant="bodyMedium" style={job.state === 'failed' && styles.failed}>
            {ASPECT_NAMES[job.aspect]} · {status}
          </QuietText>
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.small, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m },
  words: { flex: 1 },
  failed: { color: colors.danger },
});
