import type { MicrophoneStatus } from '../../karaoke/voice/listen';
import { ActionButton } from '../../ui/ActionButton';
import { Explanation } from '../../ui/Explanation';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import { useApp } from '../app/useApp';

export function MicrophoneDenied({ title }: { title: string }) {
  const { system } = useApp().services;
  return (
    <Screen title={title}>
      <Explanation
        icon="microphone-off"
        title="The pumpkins can't hear you"
        message="They need the microphone to move their mouths with your voice. Allow it in your phone's settings. Your voice never leaves this phone."
      >
        <ActionButton
          emphasis="main"
          label="Open settings"
          onPress={() => void system.openSettings()}
        />
      </Explanation>
    </Screen>
  );
}

export function describeMicrophone(status: MicrophoneStatus | undefined): string | undefined {
  if (status === 'denied') return "The microphone is off. Allow it in your phone's settings.";
  if (status === 'busy')
    return 'A call or another app is using the microphone. It will come back by itself.';
  return undefined;
}

export function MicrophoneNote({ status }: { status: MicrophoneStatus | undefined }) {
  const problem = describeMicrophone(status);
  if (!problem) return null;
  return (
    <Note icon="microphone-off" tone="problem">
      {problem}
    </Note>
  );
}
