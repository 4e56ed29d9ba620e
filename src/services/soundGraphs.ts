/** The part of Web Audio that the phone's audio library has too. Times are in seconds. */
export interface SoundGraph {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: SoundNode;
  createGain(): SoundNode & { readonly gain: SoundParam };
  createStereoPanner(): SoundNode & { readonly pan: SoundParam };
  createBiquadFilter(): Filter;
  createWaveShaper(): SoundNode & { curve: Float32Array | null };
  createOscillator(): Oscillator;
  createPeriodicWave(cosines: Float32Array, sines: Float32Array): Waveform;
  createBufferSource(): BufferSource;
  createBuffer(channels: number, frameCount: number, sampleRate: number): SoundBuffer;
}

export interface SoundNode {
  /** Connect a node once only: the phone's nodes work in place on their input's samples. */
  connect(destination: SoundNode): unknown;
  /** Adds the node's samples to the parameter's value. */
  connect(destination: SoundParam): unknown;
}

export interface Filter extends SoundNode {
  type: string;
  readonly frequency: SoundParam;
  /** In decibels. */
  readonly gain: SoundParam;
}

export interface SoundSource extends SoundNode {
  start(when: number): void;
  stop(when: number): void;
}

export interface BufferSource extends SoundSource {
  /** The phone copies it for each source. */
  buffer: SoundBuffer | null;
  loop: boolean;
  readonly playbackRate: SoundParam;
}

export type Waveform = object;

export interface Oscillator extends SoundSource {
  readonly frequency: SoundParam;
  readonly detune: SoundParam;
  setPeriodicWave(waveform: Waveform): void;
}

/** The phone keeps 64 scheduled changes for each parameter, and silently drops the rest. */
export interface SoundParam {
  value: number;
  setValueAtTime(value: number, when: number): unknown;
  linearRampToValueAtTime(value: number, when: number): unknown;
  setTargetAtTime(value: number, when: number, timeConstant: number): unknown;
}

export interface SoundBuffer {
  getChannelData(channel: number): Float32Array;
}

export interface LiveGraph extends SoundGraph {
  close(): Promise<void>;
}

export interface OfflineGraph extends SoundGraph {
  decodeAudioData(wav: ArrayBuffer): Promise<SoundBuffer>;
  startRendering(): Promise<SoundBuffer>;
}

/** Native audio nodes, for the MIDI synthesizer, the pumpkins' voices and mixing a recording. */
export interface SoundGraphs {
  /** A running graph that sounds on the phone's output until it is closed. */
  openLive(): Promise<LiveGraph>;
  /**
   * A stereo graph that renders into memory. On the phone it has room for about 1,000 nodes and
   * connections in all: one more waits for ever on a queue that only rendering empties.
   */
  openOffline(frameCount: number, sampleRate: number): OfflineGraph;
}
