import { idlePoseAt } from '../../src/choreography/plainPoseAt';
import { poseAt } from '../../src/choreography/poseAt';
import { CHARACTERS, DEFAULT_PUMPKINS } from '../../src/show/characters';
import { DEFAULT_CAST } from '../../src/show/newShow';
import { DEFAULT_SETTINGS } from '../../src/show/settings';
import { createFacePaints } from '../../src/stage/facePaints';
import { lineUp } from '../../src/stage/layout';
import { recordStage } from '../../src/stage/recordStage';
import { createThumbnails, WHOLE_FACE } from '../../src/stage/thumbnails';
import { viewAt } from '../../src/video/camera/views';
import { looksAlike } from '../../src/video/checkPicture';
import { openFrameDrawer } from '../../src/video/frameDrawer';
import { buildScene, disposeScene, drawBackdrop, drawForeground } from '../../src/video/scene';
import { motionOf, sceneOf } from '../../src/video/subject';
import { nodeAssets } from '../../tools/node/assets';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';
import { loadSkia } from '../../tools/node/skia';
import { onUiThread } from '../support/onUiThread';
import { phoneSkia } from '../support/phoneSkia';

const subject = {
  show: { ...DEFAULT_CAST, pumpkinCount: 2 },
  analysis: madeUpAnalysis(5000),
  direction: {
    phraseEdits: [],
    lyrics: { shiftMs: 0, lines: [{ tMs: 1000, text: 'Boo', singers: [] }] },
  },
  eyes: DEFAULT_SETTINGS,
};
const style = { look: 'porch', aspect: 'landscape', title: 'Hi', names: ['Pip'], captions: true };
const options = sceneOf(subject, style);
const motion = motionOf(subject, options, { camera: true, startMs: 0, endMs: 5000 });

describe("with only the methods that a phone's Skia has", () => {
  let skia;
  let files;
  beforeAll(async () => {
    skia = phoneSkia(await loadSkia());
    files = { fonts: [await nodeAssets.read('headingFont')], photo: null };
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
    const scene = buildScene(skia, options, files, { pixelWidth: 160, zoom: 1 });
    const canvas = skia.PictureRecorder().beginRecording();
    const moment = { poses: poseAt(motion.score, 1500), range: motion.range, tMs: 1500 };

    expect(() => {
      const view = onUiThread(viewAt)(motion.shots, moment.tMs);
      onUiThread(drawBackdrop)(canvas, scene, view);
      onUiThread(drawForeground)(skia, canvas, scene, { ...moment, view });
      onUiThread(disposeScene)(scene);
    }).not.toThrow();
  });

  test('a thumbnail can be made', () => {
    expect(createThumbnails(skia)(CHARACTERS.Jack, WHOLE_FACE, 32)).toMatch(/^data:image\/png/);
  });

  test('a watermarked frame can be filmed and checked', () => {
    const segments = [{ scene: options, motion, lengthMs: 5000, litPauseMs: 0 }];
    const film = { segments, files, delayMs: 0, watermark: true };
    const drawer = openFrameDrawer(skia, film, { width: 160, height: 90 });

    const [first, again] = [drawer.draw(45), drawer.draw(45)];
    drawer.dispose();

    expect(looksAlike(skia, first, again)).toBe(true);
  });
});
