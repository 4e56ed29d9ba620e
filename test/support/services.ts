import { createFakeAudio } from './fakeAudio';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeMicrophone } from './fakeMicrophone';
import { createFakePicker } from './fakePicker';
import { createFakeSoundGraphs } from './fakeSoundGraphs';
import { createFakeSystem } from './fakeSystem';
import { createFakeVideo } from './fakeVideo';
import { pooledModels } from './pooledModels';
import { tempFolder } from './tempFolder';
import { createFakePurchases } from '../../dev/fakePurchases';
import { nodeAssets } from '../../tools/node/assets';
import { createNodeDecoder } from '../../tools/node/decoder';
import { createNodeFiles } from '../../tools/node/files';

/** A phone fresh from the shop: real files, codecs and model, and stand-ins that a test drives. */
export function createTestServices(root = tempFolder()) {
  const files = createNodeFiles(root);
  return {
    assets: nodeAssets,
    audio: createFakeAudio(),
    database: createFakeDatabase(),
    decoder: createNodeDecoder(root),
    files,
    microphone: createFakeMicrophone(),
    models: pooledModels,
    picker: createFakePicker(files),
    purchases: createFakePurchases(),
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      saveVideoToPhotos: jest.fn(async () => 'saved'),
    },
    soundGraphs: createFakeSoundGraphs(),
    system: createFakeSystem(),
    video: createFakeVideo(root),
  };
}
