import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { useApp } from '../../components/app/useApp';
import { formatTime } from '../../lib/formatTime';
import type { Song } from '../../show/song';
import type { NamedResult } from '../../songs/importQueue';
import type { Replacement } from '../../songs/replaceSong';
import { useProjecting } from '../../ui/Projecting';
import { Prompt } from '../../ui/Prompt';
import { QuietText } from '../../ui/QuietText';

const describe = ({ title, durationMs, isCutShort }: Song) =>
  `“${title}” (${formatTime(durationMs)}${isCutShort ? ', cut short' : ''})`;

/** What imports have to tell or ask the user. It shows over any screen, but waits out the projector. */
export function ImportPrompt() {
  const { imports } = useApp();
  const { unread, replacement } = useSyncExternalStore(imports.subscribe, imports.state);
  if (useProjecting()) return null;
  if (unread.length > 0) return <Messages results={unread} />;
  return replacement && <ReplacementQuestion replacement={replacement} />;
}

function Messages({ results }: { results: NamedResult[] }) {
  const { imports } = useApp();
  const ownTitle = results.length === 1 ? results[0]?.message?.title : undefined;
  return (
    <Prompt
      title={ownTitle ?? 'About these files'}
      dismissLabel="OK"
      onDismiss={imports.dismissMessages}
    >
      {results.map(({ name, message }, index) => (
        <View key={index}>
          {name !== '' && (
            <Text variant="labelLarge" numberOfLines={2}>
              {name}
            </Text>
          )}
          <QuietText variant="bodyLarge">{message?.text}</QuietText>
        </View>
      ))}
    </Prompt>
  );
}

function ReplacementQuestion({ replacement }: { replacement: Replacement }) {
  const { imports, library } = useApp();
  const old = library.songs.get(replacement.show.songId);
  return (
    <Prompt
      title="Use this song?"
      message={`${describe(replacement.song)} takes the place of ${old ? describe(old) : 'the old song'}, which leaves this show for good. If it is another song, your lyrics may no longer fit.`}
      confirm={{ label: 'Use it', onPress: imports.acceptReplacement }}
      onDismiss={imports.declineReplacement}
    />
  );
}
