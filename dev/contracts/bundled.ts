import { assert } from 'chai';

import type { Contract } from './contract';
import type { Services } from '../../src/services';
import type { ModelName } from '../../src/services/models';

const MODELS: ModelName[] = ['backing', 'beats', 'live', 'loudness', 'mouth', 'separator'];
const TYPES_FOR_HERMES = ['float32', 'int32', 'int16', 'uint8'];

export const assetsContract: Contract<Pick<Services, 'assets'>> = {
  async 'a file owns its whole buffer, all of which native code reads'({ assets }) {
    const font = await assets.read('headingFont');

    assert.strictEqual(font.buffer.byteLength, font.length);
  },
};

export const modelsContract: Contract<Pick<Services, 'models'>> = {
  async "each takes and gives only tensors that a phone's runtime can pass to Hermes"({ models }) {
    for (const name of MODELS) {
      const session = await models.open(name);
      const values = [...session.inputMetadata, ...session.outputMetadata];
      await session.release();

      const types = values.map((value) => (value.isTensor ? value.type : 'no tensor'));
      assert.includeMembers(TYPES_FOR_HERMES, types, name);
    }
  },
};
