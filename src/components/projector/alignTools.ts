import { adjust, type Adjustment, type Alignment, change, shiftStage } from './alignment';
import { PROJECTOR_HELP } from './help';
import { addPumpkin, lineUpAgain, makeLead, removePumpkin } from './porchChanges';
import { clamp } from '../../lib/curves';
import { MAX_PUMPKINS } from '../../show/show';
import type { HelpTopic } from '../../ui/HelpButton';

// Each is about the least that shows on a pumpkin a few steps away.
const STEP = 4;
const GROWTH = 1.02;
const TURN_DEG = 1;
const LIGHT_PERCENT = 10;

/** Any dimmer, and the faces would look switched off. */
const LEAST_LIGHT = { brightness: 0.2, glow: 0 };

interface Step {
  icon: string;
  label: string;
  apply: (alignment: Alignment) => Alignment;
  isPossible?: (alignment: Alignment) => boolean;
  /** Whether a double tap takes the step twice, as it does by default. */
  repeats?: boolean;
}

/** A button of Align that opens a set of its own. */
export interface AlignTool {
  icon: string;
  /** Its title is the button's label. */
  help: HelpTopic;
  steps: Step[];
  describe?: (alignment: Alignment) => string;
}

const by = (adjustment: Adjustment) => (alignment: Alignment) => adjust(alignment, adjustment);

function arrows(move: typeof shiftStage): Step[] {
  return [
    { icon: 'arrow-left', label: 'Left', apply: (now) => move(now, { right: -STEP }) },
    { icon: 'arrow-up', label: 'Up', apply: (now) => move(now, { down: -STEP }) },
    { icon: 'arrow-down', label: 'Down', apply: (now) => move(now, { down: STEP }) },
    { icon: 'arrow-right', label: 'Right', apply: (now) => move(now, { right: STEP }) },
  ];
}

const percentOf = (share: number) => Math.round(100 * share);

function changeLight(light: keyof typeof LEAST_LIGHT, percent: number) {
  return (alignment: Alignment) => {
    const share = (percentOf(alignment.layout[light]) + percent) / 100;
    return change(alignment, { [light]: clamp(share, LEAST_LIGHT[light], 1) });
  };
}

export const PORCH_TOOL: AlignTool = {
  icon: 'halloween',
  help: PROJECTOR_HELP.porch,
  steps: [
    {
      icon: 'plus',
      label: 'Add',
      apply: addPumpkin,
      isPossible: ({ faces }) => faces.length < MAX_PUMPKINS,
    },
    {
      icon: 'minus',
      label: 'Remove',
      repeats: false,
      apply: removePumpkin,
      isPossible: ({ faces }) => faces.length > 1,
    },
    {
      icon: 'star-outline',
      label: 'Lead',
      apply: makeLead,
      isPossible: ({ pumpkin }) => pumpkin > 1,
    },
  ],
  describe: () => 'A face for each pumpkin. Number 1 leads.',
};

export const ALIGN_TOOLS: AlignTool[] = [
  PORCH_TOOL,
  { icon: 'cursor-move', help: PROJECTOR_HELP.move, steps: arrows(adjust) },
  {
    icon: 'resize',
    help: PROJECTOR_HELP.fit,
    steps: [
      {
        icon: 'magnify-minus-outline',
        label: 'Smaller',
        apply: by({ wider: 1 / GROWTH, taller: 1 / GROWTH }),
      },
      {
        icon: 'magnify-plus-outline',
        label: 'Bigger',
        apply: by({ wider: GROWTH, taller: GROWTH }),
      },
      { icon: 'arrow-collapse-horizontal', label: 'Narrower', apply: by({ wider: 1 / GROWTH }) },
      { icon: 'arrow-expand-horizontal', label: 'Wider', apply: by({ wider: GROWTH }) },
      { icon: 'rotate-left', label: 'Turn left', apply: by({ clockwiseDeg: -TURN_DEG }) },
      { icon: 'rotate-right', label: 'Turn right', apply: by({ clockwiseDeg: TURN_DEG }) },
    ],
  },
  {
    icon: 'overscan',
    help: PROJECTOR_HELP.stage,
    steps: [
      ...arrows(shiftStage),
      {
        icon: 'flip-horizontal',
        label: 'Mirror',
        repeats: false,
        apply: (now) => change(now, { mirrored: !now.layout.mirrored }),
      },
      { icon: 'backup-restore', label: 'Reset', apply: lineUpAgain },
    ],
    describe: ({ layout }) => `Moves all the faces. Mirror is ${layout.mirrored ? 'on' : 'off'}.`,
  },
  {
    icon: 'brightness-6',
    help: PROJECTOR_HELP.light,
    steps: [
      { icon: 'brightness-4', label: 'Dimmer', apply: changeLight('brightness', -LIGHT_PERCENT) },
      { icon: 'brightness-7', label: 'Brighter', apply: changeLight('brightness', LIGHT_PERCENT) },
      { icon: 'blur-off', label: 'Less glow', apply: changeLight('glow', -LIGHT_PERCENT) },
      { icon: 'blur', label: 'More glow', apply: changeLight('glow', LIGHT_PERCENT) },
    ],
    describe: ({ layout }) =>
      `Brightness ${percentOf(layout.brightness)}%, glow ${percentOf(layout.glow)}%`,
  },
];
