/** Clear enough for a video, and 58 MB for the longest recording. */
export const MICROPHONE_RATE = 32_000;

/** 8 ms. A sound waits at most this long to be handed over. */
export const MICROPHONE_BUFFER_SAMPLES = 256;

export interface OpenMicrophone {
  /** False once a headset has come or gone, after which it must be opened afresh. */
  isSameDevice(): Promise<boolean>;
  close(): Promise<void>;
}

export interface Microphone {
  /** Shows the system's question, unless the user has settled it before. */
  askPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /**
   * Reports mono buffers, with samples from -1 to 1. It rejects during a call, and a call that
   * starts later may stop the buffers for good without a word.
   */
  open(onSamples: (samples: Float32Array) => void): Promise<OpenMicrophone>;
}
