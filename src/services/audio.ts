export interface StreamFormat {
  sampleRate: number;
  channels: number;
}

/** The audio clock: how many of the appended frames have gone to the speaker. */
export type ProgressListener = (playedFrames: number) => void;

/** What samples are multiplied by, going in a straight line from the first to the last. */
export interface GainRamp {
  from: number;
  to: number;
}

export interface AudioStream {
  /** Queues interleaved samples to follow the last ones without a gap. Await each call. */
  append(samples: Int16Array, gain?: GainRamp): Promise<void>;
  /** Sends no more, and reports no more progress. What is on its way to the speaker is heard. */
  close(): void;
}

export interface Audio {
  /**
   * Rejects while the speaker can't be had, as during a call. Progress is reported several times
   * a second, also while the clock stands still.
   */
  open(format: StreamFormat, onProgress: ProgressListener): Promise<AudioStream>;
  /** Of the speaker that sound would go to now, if the phone names it. */
  speakerName(): Promise<string | undefined>;
  /**
   * Reports a call or an alarm starting and ending, until the returned function is called. When
   * another app takes the sound, no end may come.
   */
  onInterruption(listener: (interrupted: boolean) => void): () => void;
}
