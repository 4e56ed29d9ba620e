import { idlePoseAt } from '../../src/choreography/plainPoseAt';
import { scoreFor } from '../../src/choreography/scoreFor';
import { CHARACTERS, DEFAULT_PUMPKINS } from '../../src/show/characters';
import { DEFAULT_SETTINGS } from '../../src/show/settings';
import { createFacePaints } from '../../src/stage/facePaints';
import { lineUp } from '../../src/stage/layout';
import { recordStage } from '../../src/stage/recordStage';
import { createThumbnails, WHOLE_FACE } from '../../src/stage/thumbnails';
import { openFrameDrawer } from '../../src/video/frameDrawer';
import { buildScene, disposeScene, drawScene } from '../../src/video/scene';
import { nodeAssets } from '../../tools/node/assets';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';
import { loadSkia } from '../../tools/node/skia';
import { onUiThread } from '../support/onUiThread';
import { phoneSkia } from '../support/phoneSkia';

const show = { pumpkins: DEFAULT_PUMPKINS, pumpkinCount: 2, shareMode: 'auto' };
const ON_THE_PORCH = { show, porchPumpkins: null, look: 'porch', aspect: 'landscape' };
const { score } = scoreFor({ show, analysis: madeUpAnalysis(5000), eyes: DEFAULT_SETTINGS });

describe("with only the methods that a phone's Skia has", () => {
  let skia;
  beforeAll(async () => {
    skia = phoneSkia(await loadSkia());
  });

  test('the stage can be recorded on the UI thread', () => {
    const frame = {
      facePaints: createFacePaints(skia, Object.values(CHARACTERS)),
      layout: { ...lineUp(DEFAULT_PUMPKINS, 6), brightness: 0.5 },
      poses: idlePoseAt(6, DEFAULT_SETTINGS, 0),
    };

    expect(() => onUiThread(recordStage)(skia, frame, 160).dispose()).not.toThrow();
  });

  test('the porch can be previewed on the UI thread', () => {
    const scene = buildScene(skia, ON_THE_PORCH, 160);
    const canvas = skia.PictureRecorder().beginRecording();

    expect(() => {
      onUiThread(drawScene)(skia, canvas, scene, score, 1000);
      onUiThread(disposeScene)(scene);
    }).not.toThrow();
  });

  test('a thumbnail can be made', () => {
    expect(createThumbnails(skia)(CHARACTERS.Jack, WHOLE_FACE, 32)).toMatch(/^data:image\/png/);
  });

  test('a watermarked frame can be filmed', async () => {
    const subject = { ...ON_THE_PORCH, score, watermarkFont: await nodeAssets.read('headingFont') };
    const drawer = openFrameDrawer(skia, subject, { width: 160, height: 90 });

    const jpeg = drawer.frameAt(1000);
    drawer.dispose();

    expect(jpeg.length).toBeGreaterThan(0);
  });
});
