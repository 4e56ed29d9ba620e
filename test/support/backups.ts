import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { porchOf } from './porch';
import { seedShow } from './seedShow';
import { createTestServices } from './services';
import { writeWhole } from '../../src/lib/writeWhole';
import { openApp } from '../../src/openApp';
import { emptyDirection } from '../../src/show/direction';
import { photoPath } from '../../src/storage/paths';

export const PURCHASE_ID = 'test_purchase_123';

export const newPhone = () => openApp(createTestServices());

/** An unlocked app with a porch, a playlist and two shows, of which the first has words and a photo. */
export async function wellUsedPhone(services = createTestServices()) {
  const { show, song } = await seedShow(services, {
    name: 'Boo 🎃',
    durationMs: 100,
    porch: porchOf(2),
  });
  const other = await seedShow(services, { name: 'Other', durationMs: 100 });
  const app = await openApp(services);
  const lyrics = {
    sourceName: 'boo.lrc',
    lines: [{ tMs: 0, text: 'Büh', pronunciations: ['b u'], singers: [2] }],
    shiftMs: 0,
  };
  app.shows.direct({ ...emptyDirection(show.id), lyrics });
  await writeWhole(services.files, photoPath(show.id), (file) => file.append(Uint8Array.of(1, 2)));
  app.videoChoices.choose(show.id, { look: 'photo', photoPickedAt: 1 });
  app.playlist.add([other.showId, show.id]);
  app.playlist.changeOptions({ stopMinute: 1320 });
  app.library.entitlement.update({ fullUnlocked: true, purchaseId: PURCHASE_ID, unlockedAt: 1 });
  await app.library.saved();
  return { ...app, show: app.library.shows.get(show.id), song };
}

/** The bytes that Back up, or Send if a show is given, hands to the share sheet. */
export async function exportFrom({ exporter, services }, show) {
  await (show ? exporter.send(show) : exporter.backUp());
  return services.files.read(services.sharing.shareFile.mock.lastCall[0]);
}

async function messageAfter(imports, startImport) {
  const finished = new Promise((resolve) => imports.onFinish(resolve));
  startImport();
  return (await finished)[0].message;
}

/** Hands the app a file as another app would, and gives what the user is told. */
export const openFile = ({ imports, services }, bytes, name = 'Backup.zip') =>
  messageAfter(imports, () => services.picker.shareFiles({ [name]: bytes }));

export const bringBack = ({ imports }) => messageAfter(imports, imports.bringBackOldLibrary);

/** `change` gets the zip's entries by name, with those of JSON parsed. */
export function changeZip(bytes, change) {
  const convert = (entries, step) =>
    Object.fromEntries(
      Object.entries(entries).map(([name, data]) => [
        name,
        name.endsWith('.json') ? step(data) : data,
      ]),
    );
  const entries = convert(unzipSync(bytes), (data) => JSON.parse(strFromU8(data)));
  change(entries);
  return zipSync(convert(entries, (data) => strToU8(JSON.stringify(data))));
}

/** Everything that a backup should carry, in a form that can be compared. */
export async function belongingsOf({ library, services: { files } }) {
  const paths = [...(await files.list('songs')), ...(await files.list('videos'))];
  const stored = {};
  for (const path of paths) stored[path] = Buffer.from(await files.read(path)).toString('base64');
  return {
    shows: library.shows.all().map((show) => ({ ...show, updatedAtInBackup: undefined })),
    songs: library.songs.all(),
    directions: library.directions.all(),
    videoChoices: library.videoChoices.all(),
    porch: library.porch.get(),
    playlist: library.playlist.get(),
    stored,
  };
}

export const showNamesIn = ({ library }) => library.shows.all().map(({ name }) => name);
