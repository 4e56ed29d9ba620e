/** "RIFF", the file's size and its kind, such as "WAVE" or "RMID". */
export const RIFF_HEADER_BYTES = 12;

/** A chunk's id and its size. */
export const CHUNK_HEADER_BYTES = 8;

export function idAt(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}
