/** The rate of most phones' own microphones, so nothing is resampled on the way in. */
export const MICROPHONE_RATE = 48_000;

/** 11 ms. iOS gives 1,024 samples at a time, and any left over would wait for the next lot. */
export const MICROPHONE_BUFFER_SAMPLES = 512;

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
