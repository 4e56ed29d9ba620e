import type { Placement } from './layout';
import type { PorchPumpkins } from './porch';
import type { Face } from './pumpkin';
import type { Library } from '../storage/library';

/** Pumpkins are numbered from 1. */
function replacing<Item>(items: Item[], number: number, item: Item): Item[] {
  return items.map((old, index) => (index === number - 1 ? item : old));
}

export function createPorchEdits({ porch }: Library) {
  function change(step: (pumpkins: PorchPumpkins) => PorchPumpkins) {
    const { pumpkins } = porch.get();
    if (pumpkins) porch.update({ pumpkins: step(pumpkins) });
  }

  return {
    /** Null forgets the porch. */
    setPumpkins: (pumpkins: PorchPumpkins | null) => porch.update({ pumpkins }),

    carve(number: number, face: Face) {
      change(({ faces, layout }) => ({ faces: replacing(faces, number, face), layout }));
    },

    place(number: number, placement: Placement) {
      change(({ faces, layout }) => ({
        faces,
        layout: { ...layout, placements: replacing(layout.placements, number, placement) },
      }));
    },
  };
}
