import { clamp } from '../../lib/curves';
import type { Layout, Placement } from '../../show/layout';
import { STAGE } from '../../stage/layout';

export type Light = 'brightness' | 'glow';

/** A layout while it is being lined up. */
export interface Alignment {
  layout: Layout;
  /** What Undo goes back to, oldest first. */
  past: Layout[];
  /** The chosen pumpkin. */
  pumpkin: number;
  /** The changes of one run, such as a drag, are undone together. */
  run?: 'gesture' | Light;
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

export function startAligning(layout: Layout): Alignment {
  return { layout, past: [], pumpkin: 1, grip: 'face' };
}

export function change(
  alignment: Alignment,
  changes: Partial<Layout>,
  run?: Alignment['run'],
): Alignment {
  const { layout, past } = alignment;
  const continues = run !== undefined && run === alignment.run;
  return {
    ...alignment,
    layout: { ...layout, ...changes },
    past: continues ? past : [...past, layout],
    run,
  };
}

export function undo(alignment: Alignment): Alignment {
  const { layout, past } = alignment;
  return { ...alignment, layout: past.at(-1) ?? layout, past: past.slice(0, -1), run: undefined };
}

/** Adjusts the chosen pumpkin. */
export function adjust(
  alignment: Alignment,
  adjustment: Adjustment,
  run?: Alignment['run'],
): Alignment {
  const { layout, pumpkin } = alignment;
  const placements = layout.placements.map((placement, index) =>
    index + 1 === pumpkin ? adjusted(placement, adjustment, layout.mirrored) : placement,
  );
  return change(alignment, { placements }, run);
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

/** Keeps the saved places of pumpkins that this show doesn't use. */
export function savedOver(layout: Layout, saved: Layout | null): Layout {
  const unused = saved?.placements.slice(layout.placements.length) ?? [];
  return { ...layout, placements: [...layout.placements, ...unused] };
}
