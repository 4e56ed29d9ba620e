/** Sorted rows of ASCII, such as "pumpkin p ah m p k ih n". `tools/packDictionary.mts` makes them. */
export type Dictionary = Uint8Array;

const NEWLINE = 10;

/** A binary search of the bytes, so that nothing is parsed or indexed first. */
export function lookUp(dictionary: Dictionary, word: string): string | undefined {
  const key = `${word} `;
  let low = 0;
  let high = dictionary.length;
  while (low < high) {
    const end = dictionary.indexOf(NEWLINE, Math.floor((low + high) / 2));
    const start = dictionary.lastIndexOf(NEWLINE, end - 1) + 1;
    const row = String.fromCharCode(...dictionary.subarray(start, end));
    if (row.startsWith(key)) return row.slice(key.length);
    if (row < key) low = end + 1;
    else high = start;
  }
  return undefined;
}
