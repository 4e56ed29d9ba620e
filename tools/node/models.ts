import { InferenceSession, Tensor } from 'onnxruntime-node';

import { assetPath } from './assets';
import { createModels } from '../../src/lib/createModels';

export const nodeModels = createModels({ InferenceSession, Tensor }, assetPath);
