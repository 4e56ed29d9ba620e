import { adjust, type Adjustment, type Alignment, shiftStage } from './alignment';

// Each is about the least that shows on a pumpkin a few steps away.
const STEP = 4;
const GROWTH = 1.02;
const TURN_DEG = 1;

interface Nudge {
  icon: string;
  label: string;
  by: Adjustment;
}

export interface NudgeTool {
  icon: string;
  label: string;
  nudges: Nudge[];
  apply(alignment: Alignment, adjustment: Adjustment): Alignment;
}

const MOVES: Nudge[] = [
  { icon: 'arrow-left', label: 'Nudge left', by: { right: -STEP } },
  { icon: 'arrow-up', label: 'Nudge up', by: { down: -STEP } },
  { icon: 'arrow-down', label: 'Nudge down', by: { down: STEP } },
  { icon: 'arrow-right', label: 'Nudge right', by: { right: STEP } },
];

const SIZES: Nudge[] = [
  {
    icon: 'magnify-minus-outline',
    label: 'Smaller',
    by: { wider: 1 / GROWTH, taller: 1 / GROWTH },
  },
  { icon: 'magnify-plus-outline', label: 'Bigger', by: { wider: GROWTH, taller: GROWTH } },
  { icon: 'arrow-collapse-horizontal', label: 'Narrower', by: { wider: 1 / GROWTH } },
  { icon: 'arrow-expand-horizontal', label: 'Wider', by: { wider: GROWTH } },
];

const TURNS: Nudge[] = [
  { icon: 'rotate-left', label: 'Turn left', by: { clockwiseDeg: -TURN_DEG } },
  { icon: 'rotate-right', label: 'Turn right', by: { clockwiseDeg: TURN_DEG } },
];

export const NUDGE_TOOLS: [NudgeTool, ...NudgeTool[]] = [
  { icon: 'cursor-move', label: 'Move', nudges: MOVES, apply: adjust },
  { icon: 'resize', label: 'Size', nudges: SIZES, apply: adjust },
  { icon: 'rotate-right-variant', label: 'Turn', nudges: TURNS, apply: adjust },
  { icon: 'overscan', label: 'Stage', nudges: MOVES, apply: shiftStage },
];
