import { GREETING_HELP as HELP } from './help';
import type { Draft, DraftState } from '../../greeting/draft';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { RoundButton } from '../../ui/RoundButton';

interface Props {
  draft: Draft;
  state: DraftState;
  canRecord: boolean;
  onMakeShow: () => void;
}

export function GreetingButtons({ draft, state, canRecord, onMakeShow }: Props) {
  const { parts, chosen, activity } = state;
  const stop = { icon: 'stop', label: 'Stop', onPress: draft.stop };
  const hear = { icon: 'play', label: 'Hear it', onPress: draft.playAll };
  const cancel = { icon: 'close', label: 'Cancel the new part', onPress: draft.cancelNewPart };
  const record = { icon: 'microphone', label: 'Record', onPress: draft.record };
  const makeShow = { icon: 'halloween', label: 'Make show', onPress: onMakeShow };

  if (activity === 'recording') {
    return (
      <ButtonRow>
        <ActionButton emphasis="main" {...stop} help={HELP.record} />
      </ButtonRow>
    );
  }
  if (chosen === parts.length) {
    return (
      <ButtonRow leading={parts.length > 0 && <RoundButton emphasis="filled" {...cancel} />}>
        <ActionButton emphasis="main" {...record} help={HELP.record} disabled={!canRecord} />
      </ButtonRow>
    );
  }
  const hearOrStop = activity === 'playing' ? stop : hear;
  return (
    <ButtonRow leading={<RoundButton emphasis="filled" {...hearOrStop} />}>
      <ActionButton emphasis="main" {...makeShow} help={HELP.makeShow} />
    </ButtonRow>
  );
}
