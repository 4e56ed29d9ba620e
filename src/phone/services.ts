import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import type { DeviceServices } from '../services';
import { createModels } from '../services/models';
import { assetPath, phoneAssets } from './assets';
import { createPhoneAudio } from './audio';
import { phoneDatabase } from './database';
import { phoneDecoder } from './decoder';
import { phoneFiles } from './files';
import { createPhoneMicrophone } from './microphone';
import { phonePicker } from './picker';
import { phoneSharing } from './sharing';
import { phoneStudio } from './studio';
import { phoneSystem } from './system';
import { createPhoneVideo } from './video';

export function createPhoneServices(): DeviceServices {
  return {
    assets: phoneAssets,
    audio: createPhoneAudio(),
    database: phoneDatabase,
    decoder: phoneDecoder,
    files: phoneFiles,
    microphone: createPhoneMicrophone(),
    models: createModels({ InferenceSession, Tensor }, assetPath),
    picker: phonePicker,
    sharing: phoneSharing,
    studio: phoneStudio,
    system: phoneSystem,
    video: createPhoneVideo(),
  };
}
