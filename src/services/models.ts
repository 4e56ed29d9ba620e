import type { InferenceSession, TensorConstructor } from 'onnxruntime-common';

import type { MODEL_ASSETS } from '../../assets/models';

export type ModelName = keyof typeof MODEL_ASSETS;

/** Runs the bundled ONNX graphs. Whoever opens a session releases it. */
export interface Models {
  open(name: ModelName, options?: InferenceSession.SessionOptions): Promise<InferenceSession>;
  Tensor: TensorConstructor;
}
