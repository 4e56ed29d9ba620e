import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';

import { createPreviewAudio } from './audio';
import { createPreviewDatabase } from './database';
import { previewDecoder } from './decoder';
import { previewFiles } from './files';
import { createPreviewMicrophone } from './microphone';
import { loadPreviewModels } from './models';
import { previewPicker } from './picker';
import { previewSharing } from './sharing';
import { previewSoundGraphs } from './soundGraphs';
import { previewSystem } from './system';
import { createPreviewVideo } from './video';
import { BUNDLED_ASSETS } from '../../assets';
import type { DeviceServices } from '../../src/services';
import type { AssetName, Assets } from '../../src/services/assets';

const urlOf = (name: AssetName) => Asset.fromModule(BUNDLED_ASSETS[name]).uri;

const assets: Assets = {
  async read(name) {
    const response = await fetch(urlOf(name));
    return new Uint8Array(await response.arrayBuffer());
  },
};

export async function loadPreviewServices(): Promise<DeviceServices> {
  const [models] = await Promise.all([
    loadPreviewModels(urlOf),
    LoadSkiaWeb({ locateFile: (file) => `/${file}` }),
  ]);
  return {
    assets,
    audio: createPreviewAudio(),
    database: createPreviewDatabase('library'),
    decoder: previewDecoder,
    files: previewFiles,
    microphone: createPreviewMicrophone(),
    models,
    picker: previewPicker,
    sharing: previewSharing,
    soundGraphs: previewSoundGraphs,
    system: previewSystem,
    video: createPreviewVideo(),
  };
}
