import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { editShow } from '../../../library/editShow';
import type { Layout } from '../../../library/records/layout';
import type { Show } from '../../../library/records/show';
import { ActionButton } from '../../../ui/ActionButton';
import { HelpButton } from '../../../ui/HelpButton';
import { Prompt } from '../../../ui/Prompt';
import { RoundButton } from '../../../ui/RoundButton';
import { PROJECTOR_HELP } from '../../projector/help';
import { useApp } from '../useApp';
import { type Align, type Alignment, change, savedOver, undo } from './alignment';
import { AlignPad } from './AlignPad';
import { AlignTools } from './AlignTools';
import { Overlay, Panel, PanelRow } from './Panel';
import { SavePrompt, type SaveTarget } from './SavePrompt';

interface Props {
  /** Without a show, only the porch layout can be saved. */
  show?: Show;
  linedUp: Layout;
  onPorch: Layout | null;
  alignment: Alignment;
  align: Align;
  onClose: () => void;
}

export function AlignMode({ show, linedUp, onPorch, alignment, align, onClose }: Props) {
  const { library } = useApp();
  const [question, setQuestion] = useState<'save' | 'discard'>();
  const dismiss = () => setQuestion(undefined);
  const changed = alignment.past.length > 0;
  const cancel = () => (changed ? setQuestion('discard') : onClose());
  const resetTo = (layout: Layout) => align((now) => change(now, layout));

  // Android's Back leaves Align, and not the projector.
  usePreventRemove(true, cancel);

  function save(target: SaveTarget) {
    const porchLayout = library.porch.get().layout;
    if (show && target === 'show') {
      const stageLayout = savedOver(alignment.layout, show.stageLayout ?? porchLayout);
      editShow(library, show.id, { stageLayout });
    } else {
      library.porch.update({ layout: savedOver(alignment.layout, porchLayout) });
      if (show?.stageLayout) editShow(library, show.id, { stageLayout: null });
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
          <PanelRow>
            <Panel>
              <RoundButton icon="close" label="Cancel aligning" onPress={cancel} />
              <RoundButton
                icon="undo"
                label="Undo"
                disabled={!changed}
                onPress={() => align(undo)}
              />
              <RoundButton icon="backup-restore" label="Reset" onPress={() => resetTo(linedUp)} />
              {onPorch && (
                <RoundButton
                  icon="home-outline"
                  label="Use the porch layout"
                  onPress={() => resetTo(onPorch)}
                />
              )}
              <HelpButton topic={PROJECTOR_HELP.align} />
            </Panel>
            <ActionButton
              label="Done"
              icon="check"
              emphasis="main"
              onPress={() => (show ? setQuestion('save') : save('porch'))}
            />
          </PanelRow>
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
