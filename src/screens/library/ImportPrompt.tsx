import type { ImportActions, ImportState } from './useSongImport';
import { formatTime } from '../../lib/formatTime';
import { Prompt } from '../../ui/Prompt';

/** What an import has to tell or ask the user, if anything. */
export function ImportPrompt({ state, actions }: { state: ImportState; actions: ImportActions }) {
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
  if (state.step === 'doubted') {
    const { missing, picked } = state;
    return (
      <Prompt
        title="Is this a different song?"
        message={`“${picked.title}” runs ${formatTime(picked.durationMs)}, but “${missing.title}” ran ${formatTime(missing.durationMs)}. The pumpkins will sing the new one, so any lyrics you added may no longer fit.`}
        confirm={{ label: 'Use it', onPress: () => actions.relinkAnyway(missing, picked) }}
        onDismiss={() => actions.discard(picked)}
      />
    );
  }
  return null;
}
