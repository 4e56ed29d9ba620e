import { sceneOf } from './subject';
import { porchOf } from '../../test/support/porch';
import { CHARACTERS } from '../show/characters';
import { DEFAULT_CAST } from '../show/newShow';
import { plainStyle } from '../show/render';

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
