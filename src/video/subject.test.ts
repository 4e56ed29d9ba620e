import { motionOf, sceneOf } from './subject';
import { porchOf } from '../../test/support/porch';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';
import { poseAt } from '../choreography/poseAt';
import { CHARACTERS } from '../show/characters';
import { DEFAULT_CAST } from '../show/newShow';
import { plainStyle } from '../show/render';
import { DEFAULT_SETTINGS } from '../show/settings';

function facesIn(look, ownFaces) {
  const show = { ...DEFAULT_CAST, pumpkinCount: 6, ownFaces };
  const scene = sceneOf({ show, porchPumpkins: porchOf(3) }, plainStyle(look, 'landscape'));
  return scene.pumpkins.map(({ face }) => face);
}

test("a video has the porch's pumpkins", () => {
  expect(facesIn('graveyard', false)).toEqual(porchOf(3).faces);
});

test("a video to share can have a show's own six faces", () => {
  expect(facesIn('graveyard', true)).toEqual(Object.values(CHARACTERS));
});

test("a video for the projector has the porch's pumpkins all the same", () => {
  expect(facesIn('projector', true)).toEqual(porchOf(3).faces);
});

test("lines past the song's end get no caption", () => {
  const lines = [1000, 60_000].map((tMs) => ({ tMs, text: 'Boo', singers: [] }));
  const direction = { lyrics: { shiftMs: 0, lines } };
  const subject = { show: DEFAULT_CAST, analysis: madeUpAnalysis(9000), direction };

  const scene = sceneOf(subject, { ...plainStyle('porch', 'square'), captions: true });

  expect(scene.lines).toHaveLength(1);
});

test("a whole pumpkin's stem moves", () => {
  const subject = { show: DEFAULT_CAST, analysis: madeUpAnalysis(9000), eyes: DEFAULT_SETTINGS };
  const scene = sceneOf(subject, plainStyle('graveyard', 'landscape'));

  const { score } = motionOf(subject, scene, { camera: false, startMs: 0, endMs: 9000 });

  expect(poseAt(score, 5000)[0].stemDeg).not.toBe(0);
});

test.each([1200, 1800])('a video that ends %d ms after a line ends on no bowed head', (afterMs) => {
  const analysis = madeUpAnalysis(30_000, [{ startMs: 4000, endMs: 20_000 }]);
  const subject = { show: { ...DEFAULT_CAST, pumpkinCount: 6 }, analysis, eyes: DEFAULT_SETTINGS };
  const scene = sceneOf(subject, plainStyle('porch', 'landscape'));
  const endMs = 20_000 + afterMs;

  const { score } = motionOf(subject, scene, { camera: false, startMs: 0, endMs });

  expect(Math.min(...poseAt(score, endMs).map(({ chin }) => chin))).toBeGreaterThan(-0.6);
});

test.each([
  ['moves', 'patch', true],
  ['never moves', 'projector', false],
])('the camera %s in the %s look', (_, look, moves) => {
  const subject = { show: DEFAULT_CAST, analysis: madeUpAnalysis(30_000), eyes: DEFAULT_SETTINGS };
  const scene = sceneOf(subject, plainStyle(look, 'landscape'));

  const { shots } = motionOf(subject, scene, { camera: true, startMs: 0, endMs: 30_000 });

  expect(shots.length > 1).toBe(moves);
});
