import { RIGHTS_ADVICE } from './rightsAdvice';
import { Prompt } from '../../ui/Prompt';
import { useApp } from '../app/useApp';

interface Props {
  /** Says what is about to leave, where that isn't plain to see. */
  preface?: string;
  onContinue: () => void;
  onDismiss: () => void;
}

/** Comes before the first video leaves the app, and before every show that is sent. */
export function RightsReminder({ preface, onContinue, onDismiss }: Props) {
  const { settings } = useApp();

  function accept() {
    settings.acceptRightsReminder();
    onDismiss();
    onContinue();
  }

  return (
    <Prompt
      title="Before you share"
      message={preface ? `${preface}\n\n${RIGHTS_ADVICE}` : RIGHTS_ADVICE}
      confirm={{ label: 'Continue', onPress: accept }}
      onDismiss={onDismiss}
    />
  );
}
