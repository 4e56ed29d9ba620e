import { openLibrary } from './library';
import { PORCH_FACES, porchOf } from '../../test/support/porch';
import { createTestServices } from '../../test/support/services';
import { CHARACTERS, DEFAULT_PUMPKINS } from '../show/characters';

const CARVED = PORCH_FACES.map((face) => ({ face, offsetX: 0.1, offsetY: -0.2, scale: 1.5 }));
const PLAYLIST = {
  showIds: [],
  loop: true,
  pauseSeconds: 10,
  betweenSongs: 'idle',
  stopMinute: null,
};
const SHOW = {
  name: 'Boo',
  songId: 'song',
  pumpkinCount: 2,
  shareMode: 'auto',
  pumpkins: DEFAULT_PUMPKINS,
  stageLayout: null,
  createdAt: 0,
};

const row = (record) => ({ record: JSON.stringify(record) });

/** The shows are given from the oldest to the latest. */
function openFormat1(shows, layout) {
  const services = createTestServices();
  const rows = shows.map((show, index) => [
    index,
    row({ ...SHOW, id: `${index}`, updatedAt: index, ...show }),
  ]);
  const porch = layout && { porch: row({ layout, playlist: PLAYLIST }) };
  services.database.text = JSON.stringify([
    { shows: Object.fromEntries(rows), porch },
    { format: 1 },
  ]);
  return openLibrary(services);
}

test('a porch layout becomes the porch, in the carvings last worked on', async () => {
  const older = [{ ...CARVED[0], face: CHARACTERS.Grim }, ...DEFAULT_PUMPKINS.slice(1)];
  const porch = porchOf(3, { mirrored: true, brightness: 0.6 });

  const library = await openFormat1([{ pumpkins: older }, { pumpkins: CARVED }, {}], porch.layout);

  expect(library.porch.get().pumpkins).toEqual(porch);
});

test('without a porch layout, the alignment with the most pumpkins becomes the porch', async () => {
  const library = await openFormat1([
    { pumpkins: CARVED, stageLayout: porchOf(3).layout },
    { stageLayout: porchOf(1).layout },
  ]);

  expect(library.porch.get().pumpkins).toEqual(porchOf(3));
});

test('a library that was never aligned has no porch', async () => {
  expect((await openFormat1([{ pumpkins: CARVED }])).porch.get().pumpkins).toBeNull();
});

test('a show keeps its own alignment, carvings, offsets and scales', async () => {
  const library = await openFormat1(
    [{ pumpkins: CARVED, stageLayout: porchOf(2).layout }],
    porchOf(5).layout,
  );

  expect(library.shows.get('0')).toMatchObject({ pumpkins: CARVED, oldAlignment: porchOf(2) });
});

test.each([
  ['other carvings than the porch', { pumpkins: DEFAULT_PUMPKINS }],
  ['more pumpkins than the porch', { pumpkins: CARVED, pumpkinCount: 6 }],
])('a show with %s keeps its own faces for videos', async (_, show) => {
  const library = await openFormat1([show, { pumpkins: CARVED }], porchOf(3).layout);

  expect(library.shows.all().map(({ ownFaces }) => ownFaces)).toEqual([true, false]);
});

test('a porch layout that cannot be read is reported, and not replaced', async () => {
  expect((await openFormat1([{}], { placements: 'turnips' })).unreadableCount).toBe(1);
});
