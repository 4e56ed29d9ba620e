import type { ImportActions, ImportState } from './useSongImport';
import { useApp } from '../../components/app/useApp';
import { formatTime } from '../../lib/formatTime';
import type { Song } from '../../show/song';
import { Prompt } from '../../ui/Prompt';

const nameOf = ({ title, durationMs }: Song) => `“${title}” (${formatTime(durationMs)})`;

/** What an import has to tell or ask the user, if anything. */
export function ImportPrompt({ state, actions }: { state: ImportState; actions: ImportActions }) {
  const { songs } = useApp().library;
  if (state.step === 'refused') {
    return (
      <Prompt
        title="Couldn't add this song"
        message={state.message}
        dismissLabel="OK"
        onDismiss={actions.dismiss}
      />
    );
  }
  if (state.step === 'asking') {
    const { replacement } = state;
    const old = songs.get(replacement.show.songId);
    return (
      <Prompt
        title="Use this song?"
        message={`${nameOf(replacement.song)} takes the place of ${old ? nameOf(old) : 'the old song'}, which leaves this show for good. If it is another song, your lyrics may no longer fit.`}
        confirm={{ label: 'Use it', onPress: () => actions.replace(replacement) }}
        onDismiss={() => actions.discard(replacement)}
      />
    );
  }
  return null;
}
