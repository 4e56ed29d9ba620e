import { readFileSync } from 'node:fs';

import { decodeText } from './decodeText';
import { loadLyricsFile, readTimedLyrics } from './lyricsFile';

async function read(content) {
  const bytes = Buffer.from(content);
  const files = { read: async (_, range) => bytes.subarray(0, range?.length) };
  const loaded = await loadLyricsFile(files, { path: 'picked', sizeBytes: bytes.length });
  return readTimedLyrics({ name: 'song.lrc', text: decodeText(loaded) });
}

test('a file over 1 MB is refused', async () => {
  await expect(read('[00:01]Boo\n'.repeat(100_000))).rejects.toThrow('over 1 MB');
});

test.each([
  ['a picture', readFileSync('assets/images/icon.png')],
  ['a sound or video file', readFileSync('assets/demo-song.m4a')],
  ['a PDF', '%PDF-1.7\n'],
  ['a Word or Pages document', 'PK\x03\x04\x14\0'],
  ['rich text', "{\\rtf1\\ansi\n[00:01.00]Don\\'92t blow it out}"],
  ['a web page', '\ufeff<!DOCTYPE html>\n[00:01.00]Boo<br>'],
  ['a TTML file', '<?xml version="1.0"?>\n<tt xmlns="http://www.w3.org/ns/ttml">'],
  ['a JSON file', '{"syncedLyrics": "[00:01.00] Boo"}'],
  ['UTF-16 text without', Buffer.from('[00:01.00]Boo', 'utf16le')],
])('%s is refused by name', async (name, content) => {
  await expect(read(content)).rejects.toThrow(`This is ${name}`);
});

test('an .lrc file keeps its title and artist', async () => {
  expect(await read('[ti:Porch [Live]]\n[ar: Gourd &amp; Vine]\n[00:01]Boo')).toMatchObject({
    title: 'Porch [Live]',
    artist: 'Gourd & Vine',
  });
});

test('subtitles are known by their content, whatever the file is called', async () => {
  const { lines } = await read('1\n00:00:01,000 --> 00:00:03,000\nBoo');
  expect(lines).toMatchObject([{ tMs: 1000, text: 'Boo' }]);
});

test.each(['[Chorus]\nBoo', '[2Gourds:]\nBoo', '3:15 in the morning'])(
  'the plain words %j have yet to be timed',
  async (text) => {
    expect(await read(text)).toBeNull();
  },
);

test('a file whose only stamp is broken is not taken for plain words', async () => {
  await expect(read('Porch\n[00:1x.00]Boo')).rejects.toThrow('Line 2 has a broken timestamp');
});
