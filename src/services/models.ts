import type {
  InferenceSession,
  InferenceSessionFactory,
  TensorConstructor,
} from 'onnxruntime-common';

import type { MODEL_ASSETS } from '../../assets/models';
import type { Assets } from './assets';

export type ModelName = keyof typeof MODEL_ASSETS;

/** Runs the bundled ONNX graphs. Whoever opens a session releases it. */
export interface Models {
  open(name: ModelName, options?: InferenceSession.SessionOptions): Promise<InferenceSession>;
  Tensor: TensorConstructor;
}

/** What ONNX Runtime's phone, Node and browser packages have in common. */
export interface OnnxRuntime {
  InferenceSession: InferenceSessionFactory;
  Tensor: TensorConstructor;
}

export function createModels(runtime: OnnxRuntime, assets: Assets): Models {
  return {
    open: async (name, options) =>
      runtime.InferenceSession.create(await assets.read(name), options),
    Tensor: runtime.Tensor,
  };
}
