import { clamp } from '../../lib/curves';
import type { Layout, Placement } from '../../show/layout';
import type { PorchPumpkins } from '../../show/porch';
import { STAGE } from '../../stage/layout';

/** The porch while it is being set up. */
export interface Alignment extends PorchPumpkins {
  /** What Undo goes back to, oldest first. */
  past: PorchPumpkins[];
  /** The chosen pumpkin. */
  pumpkin: number;
  /** The changes of one drag, pinch or twist are undone together. */
  inGesture: boolean;
  /** What a drag takes hold of. */
  grip: 'face' | 'width' | 'height';
}

export type Align = (step: (alignment: Alignment) => Alignment) => void;

/** A move as it is seen on the screen, mirrored or not. `wider` and `taller` are factors. */
export interface Adjustment {
  right?: number;
  down?: number;
  wider?: number;
  taller?: number;
  clockwiseDeg?: number;
}

// A face can always be found again, and still reads as a face.
export const MIN_SIZE = 60;
const MAX_SIZE = 2 * STAGE.height;
const MAX_STRETCH = 3;

export function startAligning({ faces, layout }: PorchPumpkins): Alignment {
  return { faces, layout, past: [], pumpkin: 1, inGesture: false, grip: 'face' };
}

export function change(alignment: Alignment, changes: Partial<Layout>): Alignment {
  const { faces, layout, past, inGesture } = alignment;
  return {
    ...alignment,
    layout: { ...layout, ...changes },
    past: inGesture ? past : [...past, { faces, layout }],
  };
}

export function undo(alignment: Alignment): Alignment {
  const { past } = alignment;
  const { faces, layout } = past.at(-1) ?? alignment;
  const pumpkin = Math.min(alignment.pumpkin, faces.length);
  return { ...alignment, faces, layout, pumpkin, past: past.slice(0, -1) };
}

/** Adjusts the chosen pumpkin. */
export function adjust(alignment: Alignment, adjustment: Adjustment): Alignment {
  const { layout, pumpkin } = alignment;
  const placements = layout.placements.map((placement, index) =>
    index + 1 === pumpkin ? adjusted(placement, adjustment, layout.mirrored) : placement,
  );
  return change(alignment, { placements });
}

export function adjustByGesture(alignment: Alignment, adjustment: Adjustment): Alignment {
  return { ...adjust(alignment, adjustment), inGesture: true };
}

function adjusted(placement: Placement, adjustment: Adjustment, mirrored: boolean): Placement {
  const { right = 0, down = 0, wider = 1, taller = 1, clockwiseDeg = 0 } = adjustment;
  const flip = mirrored ? -1 : 1;
  return {
    x: clamp(placement.x + flip * right, 0, STAGE.width),
    y: clamp(placement.y + down, 0, STAGE.height),
    size: clamp(placement.size * taller, MIN_SIZE, MAX_SIZE),
    stretch: clamp(placement.stretch * (wider / taller), 1 / MAX_STRETCH, MAX_STRETCH),
    rotationDeg: placement.rotationDeg + flip * clockwiseDeg,
  };
}

/** Moves all the faces together, as after a bump to the projector. */
export function shiftStage(alignment: Alignment, adjustment: Adjustment): Alignment {
  const { placements, mirrored } = alignment.layout;
  return change(alignment, {
    placements: placements.map((placement) => adjusted(placement, adjustment, mirrored)),
  });
}
