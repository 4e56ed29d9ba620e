import { appWithShow } from '../../test/support/appWithShow';
import { pickTone } from '../../test/support/pickTone';
import { PORCH_FACES, porchOf } from '../../test/support/porch';
import { poseAt } from '../choreography/poseAt';
import { CHARACTERS } from '../show/characters';

/** Its song has phrases at 2, 5 and 8 s. */
async function putOn(options) {
  const app = await appWithShow({ shareMode: 'turns', ...options });
  const { onStage, openShow } = app.performance;
  openShow(app.showId);
  await onStage.whenRead();
  const singingAt = (tMs) => poseAt(onStage.get().getScore(), tMs).map(({ singing }) => singing);
  return { ...app, singingAt, staging: () => onStage.get().staging };
}

test('a show has the carvings and places of the porch', async () => {
  const { staging } = await putOn({ pumpkinCount: 1, porch: porchOf(3) });

  expect(staging()).toMatchObject(porchOf(3));
});

test('a show that once had its own alignment is not left out of the porch', async () => {
  const { porch, staging } = await putOn({ oldAlignment: porchOf(1, { mirrored: true }) });

  porch.setPumpkins(porchOf(3));

  expect(staging()).toMatchObject(porchOf(3));
});

test('pumpkins of the porch that have no part are posed, and silent', async () => {
  const { singingAt } = await putOn({ pumpkinCount: 1, porch: porchOf(3) });

  expect(singingAt(5000)).toEqual([true, false, false]);
});

test('a porch of two shares a show of three, and no phrase goes unsung', async () => {
  const { singingAt } = await putOn({ pumpkinCount: 3, porch: porchOf(2) });

  expect(singingAt(8000)).toEqual([true, false]);
});

test('a part comes back when the porch has a pumpkin for it again', async () => {
  const { porch, singingAt } = await putOn({ pumpkinCount: 3, porch: porchOf(2) });

  porch.setPumpkins(porchOf(3));

  expect(singingAt(8000)).toEqual([false, false, true]);
});

test('a show has its own faces again once the porch is forgotten', async () => {
  const { porch, staging } = await putOn({ pumpkinCount: 1, porch: porchOf(3) });

  porch.setPumpkins(null);

  expect(staging().faces).toEqual([CHARACTERS.Jack]);
});

test('a show with its own faces has all six, whatever the porch', async () => {
  const { staging } = await putOn({ pumpkinCount: 6, ownFaces: true, porch: porchOf(3) });

  expect(staging().faces).toEqual(Object.values(CHARACTERS));
});

test('a show with its own faces is projected on the porch, and no phrase goes unsung', async () => {
  const { performance } = await putOn({ pumpkinCount: 6, ownFaces: true, porch: porchOf(2) });

  const poses = poseAt(performance.onStage.projected().getScore(), 8000);

  expect(poses.map(({ singing }) => singing)).toEqual([true, false]);
});

test("a new show starts with the porch's cast", async () => {
  const { services, songs } = await appWithShow({ porch: porchOf(4) });

  const { pumpkins, pumpkinCount } = await songs.importFile(await pickTone(services));

  expect(pumpkins.slice(0, pumpkinCount).map(({ face }) => face)).toEqual(PORCH_FACES.slice(0, 4));
});
