import { useState } from 'react';

import { DEFAULT_PUMPKINS } from '../../show/characters';
import { type Cast, castOf, DEFAULT_CAST } from '../../show/newShow';
import { useApp } from '../app/useApp';

/** The pumpkins at the microphone: the porch's, or else in the faces of the show that was last worked on. */
export function useLiveCast(pumpkinCount: number): Cast {
  const { library } = useApp();
  const [cast] = useState((): Cast => {
    const porch = library.porch.get().pumpkins;
    if (porch) return { ...DEFAULT_CAST, ...castOf(porch) };
    const [latest] = [...library.shows.all()].sort((a, b) => b.updatedAt - a.updatedAt);
    const pumpkins = DEFAULT_PUMPKINS.map((pumpkin, index) => ({
      ...pumpkin,
      face: latest?.pumpkins[index]?.face ?? pumpkin.face,
    }));
    return { ...DEFAULT_CAST, pumpkins, pumpkinCount };
  });
  return cast;
}
