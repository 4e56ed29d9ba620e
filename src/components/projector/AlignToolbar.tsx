import { useState } from 'react';

import { type Align, type Alignment, undo } from './alignment';
import { ALIGN_TOOLS, type AlignTool, PORCH_TOOL } from './alignTools';
import { PROJECTOR_HELP } from './help';
import { Toolbar } from './Toolbar';
import type { ProjectorAction } from './ToolButton';
import { useHelp } from './useHelp';

/** The most buttons that any tool shows. */
const SLOTS = 10;

interface Props {
  alignment: Alignment;
  align: Align;
  /** Shown after the Porch tool's own. */
  porchActions: ProjectorAction[];
  onCancel: () => void;
  onDone: () => void;
}

export function AlignToolbar({ alignment, align, porchActions, onCancel, onDone }: Props) {
  const { faces, layout, pumpkin, past } = alignment;
  const [tool, setTool] = useState<AlignTool>();
  const help = useHelp(tool?.help ?? PROJECTOR_HELP.align);
  if (alignment.inGesture) return null;

  const always: ProjectorAction[] = [
    {
      icon: 'undo',
      label: 'Undo',
      repeats: true,
      disabled: past.length === 0,
      onPress: () => align(undo),
    },
    {
      icon: `numeric-${pumpkin}-circle-outline`,
      label: 'Next',
      spoken: `Pumpkin ${pumpkin}. Choose the next`,
      repeats: true,
      onPress: () => align((now) => ({ ...now, pumpkin: (pumpkin % faces.length) + 1 })),
    },
  ];

  const actions: ProjectorAction[] = tool
    ? [
        { icon: 'chevron-left', label: 'Back', main: true, onPress: () => setTool(undefined) },
        ...always,
        ...tool.steps.map(({ icon, label, apply, repeats = true, isPossible = () => true }) => ({
          icon,
          label,
          repeats,
          disabled: !isPossible(alignment),
          // Quick taps can outrun the render that disables the button.
          onPress: () => align((now) => (isPossible(now) ? apply(now) : now)),
        })),
        ...(tool === PORCH_TOOL ? porchActions : []),
        help.action,
      ]
    : [
        { icon: 'close', label: 'Cancel', spoken: 'Cancel aligning', onPress: onCancel },
        ...always,
        ...ALIGN_TOOLS.map((each) => ({
          icon: each.icon,
          label: each.help.title,
          onPress: () => setTool(each),
        })),
        help.action,
        { icon: 'check', label: 'Done', main: true, onPress: onDone },
      ];
  const hint = tool
    ? tool.describe?.(alignment)
    : past.length === 0 && 'Drag each face onto its pumpkin.';

  return (
    <Toolbar
      layout={layout}
      chosen={pumpkin}
      slots={SLOTS}
      actions={actions}
      lines={[help.text ?? hint]}
    />
  );
}
