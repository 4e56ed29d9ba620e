import { type Alignment, change } from './alignment';
import { clearestSpot } from './clearSpot';
import { faceBoxes } from './faceFrames';
import { CHARACTERS, DEFAULT_PUMPKINS } from '../../show/characters';
import type { Layout, Placement } from '../../show/layout';
import { lineUp, STAGE } from '../../stage/layout';

const linedUp = (count: number) => lineUp(DEFAULT_PUMPKINS, count).placements;

/** Mirror and the light belong to the projector, and stay as they are. */
export function lineUpAgain(alignment: Alignment): Alignment {
  return change(alignment, { placements: linedUp(alignment.faces.length) });
}

function isLinedUp({ placements }: Layout): boolean {
  return linedUp(placements.length).every(({ x, y, size }, index) => {
    const placement = placements[index];
    return placement?.x === x && placement.y === y && placement.size === size;
  });
}

function freePlacement(layout: Layout): Placement {
  const size = Math.min(STAGE.height / 3, ...layout.placements.map((each) => each.size));
  const room = { left: 0, top: 0, ...STAGE };
  const obstacles = faceBoxes(layout, STAGE);
  const spot = clearestSpot([{ width: size, height: size }], { room, obstacles });
  return { x: spot.left + size / 2, y: spot.top + size / 2, size, stretch: 1, rotationDeg: 0 };
}

/** Faces that have been aligned stay where they are. A plain line-up makes room. */
export function addPumpkin(alignment: Alignment): Alignment {
  const { faces, layout } = alignment;
  const count = faces.length + 1;
  const placements = isLinedUp(layout)
    ? linedUp(count)
    : [...layout.placements, freePlacement(layout)];
  const newcomer = Object.values(CHARACTERS).find(({ eyeStyle }) =>
    faces.every((face) => face.eyeStyle !== eyeStyle),
  );
  return {
    ...change(alignment, { placements }),
    faces: [...faces, newcomer ?? CHARACTERS.Jack],
    pumpkin: count,
  };
}

/** Keeps the pumpkins with these numbers, in this order, and chooses the first. */
function keep(alignment: Alignment, numbers: number[]): Alignment {
  const { faces, layout } = alignment;
  return {
    ...change(alignment, {
      placements: numbers.flatMap((number) => layout.placements[number - 1] ?? []),
    }),
    faces: numbers.flatMap((number) => faces[number - 1] ?? []),
    pumpkin: 1,
  };
}

function othersThanChosen({ faces, pumpkin }: Alignment): number[] {
  return faces.map((_, index) => index + 1).filter((number) => number !== pumpkin);
}

export function removePumpkin(alignment: Alignment): Alignment {
  return keep(alignment, othersThanChosen(alignment));
}

/** The chosen pumpkin becomes number 1. */
export function makeLead(alignment: Alignment): Alignment {
  return keep(alignment, [alignment.pumpkin, ...othersThanChosen(alignment)]);
}
