import type { InferenceSessionFactory, TensorConstructor } from 'onnxruntime-common';

import type { ModelName, Models } from '../services/models';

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
