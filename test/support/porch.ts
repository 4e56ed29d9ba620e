import { CHARACTERS } from '../../src/show/characters';

/** In an order that no new show has. */
export const PORCH_FACES = Object.values(CHARACTERS).reverse();

/** A porch with a pumpkin at each of these places. */
export function porchAt(places, light) {
  const placements = places.map((place) => ({
    y: 540,
    size: 240,
    stretch: 1,
    rotationDeg: 0,
    ...place,
  }));
  return {
    faces: PORCH_FACES.slice(0, places.length),
    layout: { placements, brightness: 1, glow: 1, mirrored: false, ...light },
  };
}

/** A porch whose pumpkins stand at 200, 500, 800 and so on. */
export function porchOf(count, light) {
  return porchAt(
    Array.from({ length: count }, (_, index) => ({ x: 200 + 300 * index })),
    light,
  );
}
