import { RIGHTS_ADVICE } from './rightsAdvice';
import { Prompt } from '../../ui/Prompt';
import { useApp } from '../app/useApp';

interface Props {
  onContinue: () => void;
  onDismiss: () => void;
}

/** Comes before the first song leaves the app, whichever way it goes. */
export function RightsReminder({ onContinue, onDismiss }: Props) {
  const { settings } = useApp();

  function accept() {
    settings.acceptRightsReminder();
    onContinue();
  }

  return (
    <Prompt
      title="Before you share"
      message={RIGHTS_ADVICE}
      confirm={{ label: 'Continue', onPress: accept }}
      onDismiss={onDismiss}
    />
  );
}
