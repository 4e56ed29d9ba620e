import { InferenceSession, Tensor } from 'onnxruntime-node';

import { createModels } from '../../src/services/models';
import { assetPath } from './assets';

export const nodeModels = createModels({ InferenceSession, Tensor }, assetPath);
