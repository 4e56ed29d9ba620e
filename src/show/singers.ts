import { MAX_PUMPKINS } from './show';

export function firstPumpkins(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** "All" names every pumpkin there can be, so it still holds when more join the stage. */
export const EVERYONE = firstPumpkins(MAX_PUMPKINS);

export function isEveryone(singers: readonly number[]): boolean {
  return EVERYONE.every((pumpkin) => singers.includes(pumpkin));
}

/** Ascending and without repeats, as singers are stored. */
export function tidySingers(singers: readonly number[]): number[] {
  return [...new Set(singers)].sort((a, b) => a - b);
}

export function sameSingers(a: readonly number[], b: readonly number[]): boolean {
  return a.length === b.length && a.every((pumpkin, index) => pumpkin === b[index]);
}

/** Those who were asked for by number but aren't on stage. */
export function absentSingers(singers: readonly number[], pumpkinCount: number): number[] {
  return isEveryone(singers) ? [] : singers.filter((pumpkin) => pumpkin > pumpkinCount);
}

/** Picking one pumpkin after "All" gives it the part alone. */
export function toggleSinger(singers: readonly number[], pumpkin: number): number[] {
  if (isEveryone(singers)) return [pumpkin];
  return EVERYONE.filter((other) =>
    other === pumpkin ? !singers.includes(other) : singers.includes(other),
  );
}
