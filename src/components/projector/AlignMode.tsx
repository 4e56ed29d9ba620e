import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { type Align, type Alignment, change } from './alignment';
import { AlignPad } from './AlignPad';
import { AlignToolbar } from './AlignToolbar';
import { QuestionBar } from './QuestionBar';
import type { ProjectorAction } from './ToolButton';
import type { PorchPumpkins } from '../../show/porch';
import { useApp } from '../app/useApp';
import { usePorchPumpkins } from '../stage/useStaging';

interface Props {
  alignment: Alignment;
  align: Align;
  oldAlignment?: PorchPumpkins;
  onClose: () => void;
}

/** Sets up the porch. Nothing is stored until Done. */
export function AlignMode({ alignment, align, oldAlignment, onClose }: Props) {
  const { faces, layout, past } = alignment;
  const { porch } = useApp();
  const hasPorch = usePorchPumpkins() !== null;
  const [asked, ask] = useState<keyof typeof questions>();
  const cancel = () => (past.length > 0 ? ask('discard') : onClose());

  // Android's Back leaves Align, and not the projector.
  usePreventRemove(true, cancel);

  function save(pumpkins: PorchPumpkins | null) {
    porch.setPumpkins(pumpkins);
    onClose();
  }

  const these = faces.length === 1 ? 'this one face' : `these ${faces.length} faces`;
  const questions = {
    firstSave: {
      title: 'Is this your whole porch?',
      message: `Every show will have ${these}.`,
      confirm: { label: 'Save', onPress: () => save({ faces, layout }) },
    },
    discard: {
      title: 'Discard these changes?',
      confirm: { label: 'Discard', onPress: onClose },
    },
    forget: {
      title: 'Forget the porch?',
      message: 'Each show goes back to its own faces.',
      confirm: { label: 'Forget', onPress: () => save(null) },
    },
  };

  const porchActions: ProjectorAction[] = [];
  if (oldAlignment) {
    const onPress = () => align((now) => ({ ...change(now, {}), ...oldAlignment, pumpkin: 1 }));
    porchActions.push({
      icon: 'history',
      label: 'Old',
      spoken: "This show's old alignment",
      onPress,
    });
  }
  if (hasPorch) {
    porchActions.push({ icon: 'trash-can-outline', label: 'Forget', onPress: () => ask('forget') });
  }

  return asked ? (
    <QuestionBar
      layout={layout}
      question={{ ...questions[asked], dismissLabel: 'Go back', onDismiss: () => ask(undefined) }}
    />
  ) : (
    <>
      <AlignPad alignment={alignment} align={align} />
      <AlignToolbar
        alignment={alignment}
        align={align}
        porchActions={porchActions}
        onCancel={cancel}
        onDone={() => (hasPorch ? save({ faces, layout }) : ask('firstSave'))}
      />
    </>
  );
}
