import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlignBar } from './AlignBar';
import { type Align, type Alignment, change, savedOver } from './alignment';
import { AlignPad } from './AlignPad';
import { AlignTools } from './AlignTools';
import { Overlay } from './Panel';
import { PorchPrompt } from './PorchPrompt';
import { SavePrompt, type SaveTarget } from './SavePrompt';
import type { Layout } from '../../show/layout';
import type { Show } from '../../show/show';
import { Prompt } from '../../ui/Prompt';
import { useApp } from '../app/useApp';

interface Props {
  /** Without a show, only the porch layout can be saved. */
  show?: Show;
  linedUp: Layout;
  /** The porch layout, fitted to these pumpkins. */
  porchLayout: Layout | null;
  alignment: Alignment;
  align: Align;
  onClose: () => void;
}

export function AlignMode({ show, linedUp, porchLayout, alignment, align, onClose }: Props) {
  const { library, porch } = useApp();
  const [question, setQuestion] = useState<'save' | 'discard' | 'porch'>();
  const dismiss = () => setQuestion(undefined);
  const changed = alignment.past.length > 0;
  const cancel = () => (changed ? setQuestion('discard') : onClose());

  // Android's Back leaves Align, and not the projector.
  usePreventRemove(true, cancel);

  function resetTo(layout: Layout) {
    align((now) => change(now, layout));
    dismiss();
  }

  function forgetPorch() {
    porch.forgetLayout();
    onClose();
  }

  function save(target: SaveTarget) {
    const wholePorch = library.porch.get().layout;
    if (show && target === 'show') {
      porch.alignShow(show, savedOver(alignment.layout, show.stageLayout ?? wholePorch));
    } else {
      porch.align(savedOver(alignment.layout, wholePorch), show);
    }
    onClose();
  }

  return (
    <>
      <AlignPad alignment={alignment} align={align} />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.tools,
          alignment.run === 'gesture' && styles.hidden,
        ]}
      >
        <Overlay>
          <AlignBar
            alignment={alignment}
            align={align}
            onCancel={cancel}
            onReset={() => resetTo(linedUp)}
            onPorch={porchLayout ? () => setQuestion('porch') : undefined}
            onDone={() => (show ? setQuestion('save') : save('porch'))}
          />
          <AlignTools alignment={alignment} align={align} />
        </Overlay>
      </View>
      {question === 'save' && (
        <SavePrompt
          suggested={show?.stageLayout ? 'show' : 'porch'}
          onSave={save}
          onDismiss={dismiss}
        />
      )}
      {question === 'porch' && porchLayout && (
        <PorchPrompt
          onUse={() => resetTo(porchLayout)}
          onForget={forgetPorch}
          onDismiss={dismiss}
        />
      )}
      {question === 'discard' && (
        <Prompt
          title="Discard this alignment?"
          message="The faces go back to where they were."
          confirm={{ label: 'Discard', destructive: true, onPress: onClose }}
          dismissLabel="Keep aligning"
          onDismiss={dismiss}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { pointerEvents: 'box-none' },
  // The tools are projected too, and would light up the pumpkin that is being aimed at.
  hidden: { opacity: 0 },
});
