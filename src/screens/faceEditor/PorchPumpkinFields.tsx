import { useState } from 'react';

import { CarvingFields } from './CarvingFields';
import { PlacingFields } from './PlacingFields';
import { useApp } from '../../components/app/useApp';
import type { PorchPumpkins } from '../../show/porch';
import { IN_ITS_SPOT, type Placing } from '../../show/pumpkin';
import { movedFrom } from '../../stage/layout';
import { Note } from '../../ui/Note';

/** The sliders start from where the pumpkin was aligned, and Reset goes back there. */
export function PorchPumpkinFields({
  pumpkins,
  number,
}: {
  pumpkins: PorchPumpkins;
  number: number;
}) {
  const { porch } = useApp();
  const face = pumpkins.faces[number - 1];
  const [spot] = useState(pumpkins.layout.placements[number - 1]);
  const [placing, setPlacing] = useState(IN_ITS_SPOT);
  if (!face || !spot) return null;

  const move = (changes: Partial<Placing>) => {
    const next = { ...placing, ...changes };
    setPlacing(next);
    const offsetX = pumpkins.layout.mirrored ? -next.offsetX : next.offsetX;
    porch.place(number, movedFrom(spot, { ...next, offsetX }));
  };

  return (
    <>
      <Note icon="home-outline">This pumpkin is on your porch, so it changes in every show.</Note>
      <CarvingFields face={face} onChange={(carved) => porch.carve(number, carved)} />
      <PlacingFields placing={placing} onChange={move} />
    </>
  );
}
