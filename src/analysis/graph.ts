import type { InferenceSession, Tensor } from 'onnxruntime-common';

import type { Models } from '../services/models';

/** What each graph takes and gives; model/export defines them. */
interface Signatures {
  separator: {
    inputs: 'blocks' | 'filter' | 'seam' | 'pan';
    outputs: {
      vocals: Int16Array;
      accompaniment: Int16Array;
      singing: Float32Array;
      several: Float32Array;
      nextSeam: Float32Array;
      singerPan: Float32Array;
    };
  };
  mouth: {
    inputs: 'vocals' | 'accompaniment';
    outputs: {
      shapes: Uint8Array;
      singing: Float32Array;
      lineStarts: Float32Array;
      phones: Uint8Array;
      loudness: Float32Array;
      echo: Float32Array;
    };
  };
  backing: {
    inputs: 'blocks' | 'filter' | 'margin' | 'vocals' | 'accompaniment' | 'singerLevel';
    outputs: { backing: Int16Array };
  };
  beats: {
    inputs: 'vocals' | 'accompaniment';
    outputs: { chances: Float32Array; periodicity: Float32Array; levels: Float32Array };
  };
  loudness: {
    inputs: 'blocks' | 'filter';
    outputs: { powers: Float32Array };
  };
  live: {
    inputs: 'blocks' | 'filter';
    outputs: { shape: Uint8Array; voice: Float32Array };
  };
}

export interface Graph<Name extends keyof Signatures> {
  /** Each input must own its whole buffer: the phone's runtime ignores a view's offset. */
  run(inputs: Record<Signatures[Name]['inputs'], Tensor>): Promise<Signatures[Name]['outputs']>;
  release(): Promise<void>;
}

function sessionOptions(name: keyof Signatures): InferenceSession.SessionOptions {
  // The other graphs are too small to share out.
  if (name !== 'separator' && name !== 'mouth') return { intraOpNumThreads: 1 };
  // Each further thread adds a tenth to the CPU time.
  // An idle thread that spins doubles the CPU time. The phone's runtime doesn't read `extra`.
  return { intraOpNumThreads: 2, extra: { session: { intra_op: { allow_spinning: '0' } } } };
}

export async function openGraph<Name extends keyof Signatures>(
  models: Models,
  name: Name,
): Promise<Graph<Name>> {
  const session = await models.open(name, sessionOptions(name));
  return {
    async run(inputs) {
      const tensors = Object.entries(await session.run(inputs));
      const outputs = tensors.map(([output, tensor]) => [output, tensor.data]);
      return Object.fromEntries(outputs) as Signatures[Name]['outputs'];
    },
    release: () => session.release(),
  };
}
