import { mouthOf } from './mouth';
import { idlePoseAt, plainPoseAt } from './plainPoseAt';
import { onUiThread } from '../../test/support/onUiThread';
import { DEFAULT_SETTINGS } from '../show/settings';

const scene = {
  pumpkinCount: 3,
  eyes: DEFAULT_SETTINGS,
  singers: [2],
  mouth: mouthOf('oh', 1),
};

test('only the singers take the mouth', () => {
  expect(plainPoseAt(scene, 0).map(({ mouth }) => mouth.viseme)).toEqual(['rest', 'oh', 'rest']);
});

test.each(['stretch', 'tiltDeg', 'flare'])("a waiting face's %s keeps moving", (movement) => {
  const at = (tMs) => idlePoseAt(1, DEFAULT_SETTINGS, tMs)[0][movement];
  expect(at(1000)).not.toBe(at(1200));
});

test("a phone's UI thread gives the same waiting poses", () => {
  expect(onUiThread(idlePoseAt)(2, DEFAULT_SETTINGS, 900)).toEqual(
    idlePoseAt(2, DEFAULT_SETTINGS, 900),
  );
});
