/** A point of a lip. Teeth are points of the lip itself, so they can't come away from it. */
export interface LipPoint {
  /** From -1 at the left corner to 1 at the right. */
  across: number;
  /** How far it reaches into the mouth. Below 0 it is a nick cut out of the lip. */
  tooth: number;
  /** How far both lips are pushed down here, which keeps a zigzag in a closed mouth. */
  ripple: number;
  /** The share of the mouth's height that opens here, with pointed corners and as an oval. */
  pointed: number;
  rounded: number;
}

/** Points from left to right, each a place across the mouth and a height there. */
export type Profile = [across: number, height: number][];

export function block(middle: number, width: number, length: number): Profile {
  const half = width / 2;
  return [
    [middle - half, 0],
    [middle - 0.9 * half, 0.86 * length],
    [middle - 0.68 * half, length],
    [middle + 0.68 * half, length],
    [middle + 0.9 * half, 0.86 * length],
    [middle + half, 0],
  ];
}

/** A pointed tooth, hooked a little toward the middle of the mouth. */
export function spike(middle: number, width: number, length: number): Profile {
  const half = width / 2;
  return [
    [middle - half, 0],
    [middle - 0.5 * middle * half, length],
    [middle + half, 0],
  ];
}

// Closer together at the corners, where an oval turns fastest.
const RIGHT_HALF = [0.13, 0.26, 0.39, 0.51, 0.62, 0.72, 0.81, 0.89, 0.95, 0.987, 1];
const CURVE_PLACES = [0, ...RIGHT_HALF, ...RIGHT_HALF.map((across) => -across)];

/** The profile's height at this place, or undefined beyond its ends. */
function heightAt(profile: Profile, across: number): number | undefined {
  const next = profile.findIndex(([place]) => place >= across);
  const [left, right] = [profile[next - 1], profile[next]];
  if (!left || !right) return undefined;
  return left[1] + ((right[1] - left[1]) * (across - left[0])) / (right[0] - left[0]);
}

/** A lip from left to right, with these teeth. */
export function lip(teeth: Profile[], ripple: Profile = []): LipPoint[] {
  const gums: Profile = [...new Set([...CURVE_PLACES, ...ripple.map(([across]) => across)])]
    .filter((across) => teeth.every((tooth) => heightAt(tooth, across) === undefined))
    .map((across) => [across, 0]);

  return [...gums, ...teeth.flat()]
    .sort(([left], [right]) => left - right)
    .map(([across, tooth]) => ({
      across,
      tooth,
      ripple: heightAt(ripple, across) ?? 0,
      pointed: 1 - Math.abs(across) ** 2.3,
      rounded: Math.sqrt(1 - across ** 2),
    }));
}
