export interface Decoder {
  /**
   * Decodes an audio file to 16-bit PCM WAV, at the file's own rate and channel count.
   * If it fails, nothing is left at `wavPath`.
   */
  decodeToWav(sourcePath: string, wavPath: string): Promise<void>;
}
