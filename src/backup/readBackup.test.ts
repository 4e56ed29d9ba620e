import { execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { MANIFEST_NAME } from './manifest';
import {
  belongingsOf,
  changeZip,
  exportFrom,
  newPhone,
  openFile,
  wellUsedPhone,
} from '../../test/support/backups';
import { tempFolder } from '../../test/support/tempFolder';
import { writeWhole } from '../lib/writeWhole';
import { SPARE_BYTES } from '../songs/space';

let phone, backup, everything, nothing;

beforeAll(async () => {
  phone = await wellUsedPhone();
  // Longer than a piece, and full of what looks like a zip's own headers.
  const song = Buffer.alloc(200_000, 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06');
  await writeWhole(phone.services.files, phone.song.localPath, (file) => file.append(song));
  backup = await exportFrom(phone);
  everything = await belongingsOf(phone);
  nothing = await belongingsOf(await newPhone());
});

async function openOnNewPhone(bytes) {
  const other = await newPhone();
  const { text } = await openFile(other, bytes);
  return {
    text,
    belongings: await belongingsOf(other),
    cache: await other.services.files.list('cache'),
  };
}

/** Unpacks the backup with `unzip`, which checks it, into a folder where `command` makes ../new.zip. */
function zippedAgain(command) {
  const cwd = tempFolder();
  writeFileSync(join(cwd, 'old.zip'), backup);
  execSync(`unzip -q old.zip -d Kürbis && cd Kürbis && ${command}`, { cwd });
  return readFileSync(join(cwd, 'new.zip'));
}

const withManifest = (change) =>
  changeZip(backup, (entries) => change(entries[MANIFEST_NAME], entries));
const withRecords = (change) =>
  changeZip(backup, (entries) => change(entries[`shows/${phone.show.id}.json`]));
const withEntry = (name) => changeZip(backup, (entries) => void (entries[name] = Uint8Array.of(1)));
const withNames = (...renames) =>
  zipSync(
    Object.fromEntries(
      Object.entries(unzipSync(backup)).flatMap(([name, data]) =>
        renames.map((rename) => [rename(name), data]),
      ),
    ),
  );

/** A backup with more entries, each of which its directory says is of 4 GB. */
function withHuge(...names) {
  const zip = Buffer.from(
    withManifest((manifest, entries) => {
      manifest.entries.push(...names);
      for (const name of names) entries[name] = Uint8Array.of(1);
    }),
  );
  const sizeToName = 22;
  for (const name of names) zip.writeUInt32LE(4e9, zip.lastIndexOf(name) - sizeToName);
  return zip;
}

test.each([
  ['as the app made it', () => backup],
  ['deflated', () => zippedAgain('zip -qr9 ../new.zip .')],
  [
    'in a folder, with the files that a Mac adds',
    () =>
      zippedAgain(
        `touch .DS_Store shows/.DS_Store && cd .. && mkdir -p __MACOSX/Kürbis && touch __MACOSX/Kürbis/._${MANIFEST_NAME} && zip -qr new.zip Kürbis __MACOSX`,
      ),
  ],
  [
    'through a pipe, with sizes after the data',
    () => zippedAgain('zip -qr - . | cat > ../new.zip'),
  ],
  ['as Zip64', () => zippedAgain('zip -qr -fz ../new.zip .')],
  ['with a comment', () => zippedAgain('echo Boo | zip -qrz ../new.zip .')],
  ['with backslashes', () => withNames((name) => `Backup/${name}`.replaceAll('/', '\\'))],
])('a backup zipped %s opens whole', async (_, make) => {
  expect((await openOnNewPhone(make())).belongings).toEqual(everything);
});

test.each([
  ['is empty', () => new Uint8Array(), /damaged/],
  ['is cut short', () => backup.subarray(0, -30), /cut short/],
  [
    'has a wrong byte in its last song',
    () => backup.with(Buffer.from(backup).lastIndexOf('RIFF'), 0),
    /damaged/,
  ],
  [
    'has lost a song',
    () => changeZip(backup, (entries) => delete entries[phone.song.localPath]),
    /damaged/,
  ],
  [
    'has a show of seven pumpkins',
    () => withRecords(({ show }) => (show.pumpkinCount = 7)),
    /damaged/,
  ],
  [
    'has a song that lasts a year',
    () => withRecords(({ song }) => (song.durationMs = 3e10)),
    /damaged/,
  ],
  [
    "has a path for a show's id",
    () => withRecords(({ show }) => (show.id = '../SQLite')),
    /damaged/,
  ],
  [
    "keeps a song outside the song's folder",
    () => withRecords(({ song }) => (song.localPath = 'SQLite/library.db')),
    /damaged/,
  ],
  [
    "keeps a voice outside the song's folder",
    () => withRecords(({ song }) => (song.voicePath = '../voice.wav')),
    /damaged/,
  ],
  ['has an entry above its folder', () => withEntry('songs/../../boo'), /outside its own folder/],
  ['has an entry at the root', () => withEntry('/boo'), /outside its own folder/],
  ['has an entry on a drive', () => withEntry('C:\\boo'), /outside its own folder/],
  ['is of a newer format', () => withManifest((manifest) => manifest.format++), /Update the app/],
  [
    'has a record too large to read',
    () => withHuge('shows/huge.json'),
    /more than a backup can hold/,
  ],
  [
    'unpacks to 32 GB',
    () => withHuge(...[...'abcdefgh'].map((name) => `songs/${name}.wav`)),
    /more than a backup can hold/,
  ],
  ['holds only songs', () => zipSync({ 'boo.mp3': Uint8Array.of(1) }), /unpack it and pick those/],
  [
    'holds two backups',
    () =>
      withNames(
        (name) => `a/${name}`,
        (name) => `b/${name}`,
      ),
    /more than one/,
  ],
  ['has a password', () => zippedAgain('zip -qr -P boo ../new.zip .'), /password/],
  [
    'is compressed with bzip2',
    () => zippedAgain('zip -qr -Z bzip2 ../new.zip .'),
    /compressed in a way/,
  ],
])('a zip that %s is refused with its cause, and leaves nothing', async (_, make, cause) => {
  expect(await openOnNewPhone(make())).toEqual({
    text: expect.stringMatching(cause),
    belongings: nothing,
    cache: [],
  });
});

test('a small zip that would not fit once unpacked is refused', async () => {
  const other = await newPhone();
  other.services.files.freeBytes = async () => SPARE_BYTES + 100_000;

  const { title, text } = await openFile(
    other,
    changeZip(backup, () => {}),
  );

  expect([title, text]).toEqual([
    "Couldn't open this file",
    expect.stringMatching(/isn't enough free space/),
  ]);
});

test('with any byte changed, a backup opens whole or is refused with a cause', async () => {
  const deflated = changeZip(backup, () => {});
  const damage = [fc.nat(deflated.length - 1), fc.integer({ min: 1, max: 255 })];

  await fc.assert(
    fc.asyncProperty(...damage, async (index, bits) => {
      const { text, belongings } = await openOnNewPhone(
        deflated.with(index, deflated[index] ^ bits),
      );

      expect(text).not.toMatch(/Something went wrong/);
      expect(belongings).toEqual(text.startsWith('2 shows were added') ? everything : nothing);
    }),
    { seed: 31, numRuns: 40 },
  );
});
