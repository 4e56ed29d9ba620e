import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import { assetPath, phoneAssets } from './assets';
import { createPhoneAudio } from './audio';
import { createPhoneDatabase } from './database';
import { phoneDecoder } from './decoder';
import { phoneFiles } from './files';
import { createPhoneMicrophone } from './microphone';
import { removePickerCopies } from './photos';
import { phonePicker } from './picker';
import { phoneSharing } from './sharing';
import { phoneSoundGraphs } from './soundGraphs';
import { phoneSystem } from './system';
import { createPhoneVideo } from './video';
import { createModels } from '../lib/createModels';
import type { DeviceServices } from '../services';

export function createPhoneServices(): DeviceServices {
  removePickerCopies().catch(console.warn);
  return {
    assets: phoneAssets,
    audio: createPhoneAudio(),
    database: createPhoneDatabase(),
    decoder: phoneDecoder,
    files: phoneFiles,
    microphone: createPhoneMicrophone(),
    models: createModels({ InferenceSession, Tensor }, assetPath),
    picker: phonePicker,
    sharing: phoneSharing,
    soundGraphs: phoneSoundGraphs,
    system: phoneSystem,
    video: createPhoneVideo(),
  };
}
