import type {
  InferenceSession,
  InferenceSessionFactory,
  TensorConstructor,
} from 'onnxruntime-common';

import type { MODEL_ASSETS } from '../../assets/models';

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

/** Models are opened by path: given bytes, the phone's runtime ignores the session's options. */
export function createModels(
  runtime: OnnxRuntime,
  pathOf: (name: ModelName) => string | Promise<string>,
): Models {
  return {
    open: async (name, options) => runtime.InferenceSession.create(await pathOf(name), options),
    Tensor: runtime.Tensor,
  };
}
