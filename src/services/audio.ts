export interface StreamFormat {
  sampleRate: number;
  channels: number;
}

/** The audio clock: how many of the appended frames have gone to the speaker. */
export type ProgressListener = (playedFrames: number) => void;

export interface AudioStream {
  /** Queues interleaved samples to follow the last ones without a gap. Await each call. */
  append(samples: Int16Array): Promise<void>;
  /** Falls silent at once, and reports no more progress. */
  close(): void;
}

export interface Audio {
  /**
   * Rejects while the speaker can't be had, as during a call. Progress is reported several times
   * a second, also while the clock stands still.
   */
  open(format: StreamFormat, onProgress: ProgressListener): Promise<AudioStream>;
  /** Reports a call or an alarm starting and ending, until the returned function is called. */
  onInterruption(listener: (interrupted: boolean) => void): () => void;
}
