const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function phone(name, width, height, insets) {
  return { name, width, height, scale: 3, fontScale: 1, insets: { ...NO_INSETS, ...insets } };
}

/** Android's largest. */
export function withLargeText(usual) {
  return { ...usual, name: `${usual.name} with large text`, fontScale: 2 };
}

// The small one has Android's three buttons, and the large one an iPhone's island and home bar.
export const SMALL = phone('small', 360, 640, { top: 24, bottom: 48 });
const SMALL_SIDEWAYS = phone('small sideways', 640, 360, { top: 24, right: 48 });
const LARGE = phone('large', 430, 932, { top: 59, bottom: 34 });
const LARGE_SIDEWAYS = phone('large sideways', 932, 430, { left: 59, right: 59, bottom: 21 });

// Each phone costs a render, and what fits with large text seldom fails with the usual.
export const SIDEWAYS = [SMALL_SIDEWAYS, LARGE_SIDEWAYS].map(withLargeText);
export const PHONES = [SMALL, withLargeText(SMALL), withLargeText(LARGE), ...SIDEWAYS];
/** A dialog is the same on every phone but for the room that it has. */
export const TIGHTEST = [SMALL, SMALL_SIDEWAYS].map(withLargeText);
