export interface Decoder {
  /** The length that the file claims, found without decoding it. Null if that can't be told. */
  statedDurationMs(path: string): Promise<number | null>;
  /**
   * Decodes an audio file to 16-bit PCM WAV, at the file's own rate and channel count.
   * If it fails, nothing is left at `wavPath`.
   */
  decodeToWav(sourcePath: string, wavPath: string): Promise<void>;
  /** Writes a video's sound alone, as an m4a. If it fails, nothing is left at `m4aPath`. */
  extractSound(sourcePath: string, m4aPath: string): Promise<void>;
  /** Removes what the codecs were writing outside app storage when the app was last killed. */
  removeLeftovers(): Promise<void>;
}
