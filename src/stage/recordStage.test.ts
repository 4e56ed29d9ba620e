import { createFacePaints, disposeFacePaints } from './facePaints';
import { lineUp } from './layout';
import { recordStage } from './recordStage';
import { onUiThread } from '../../test/support/onUiThread';
import { loadSkia } from '../../tools/node/skia';
import { idlePoseAt } from '../choreography/plainPoseAt';
import { CHARACTERS, DEFAULT_PUMPKINS } from '../show/characters';
import { DEFAULT_SETTINGS } from '../show/settings';

/** The same API, adding everything that it makes and that must be freed to `made`. */
function watched(api, made) {
  const watch =
    (name) =>
    (...args) => {
      const result = api[name](...args);
      if (result.dispose) made.push(result);
      return result;
    };
  return new Proxy(api, {
    get: (_, name) => (typeof api[name] === 'function' ? watch(name) : watched(api[name], made)),
  });
}

test('a recorded frame and its paints leave no Skia object behind', async () => {
  const made = [];
  const skia = watched(await loadSkia(), made);
  const facePaints = createFacePaints(skia, Object.values(CHARACTERS));
  const frame = {
    facePaints,
    layout: lineUp(DEFAULT_PUMPKINS, 6),
    poses: idlePoseAt(6, DEFAULT_SETTINGS, 0),
  };

  onUiThread(recordStage)(skia, frame, 640).dispose();
  onUiThread(disposeFacePaints)(facePaints);

  expect(new Set(made.map(({ ref }) => ref.isDeleted()))).toEqual(new Set([true]));
});
