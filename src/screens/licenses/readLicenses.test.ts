import { readLicenses } from './readLicenses';
import { dependencies } from '../../../package.json';
import { nodeAssets } from '../../../tools/node/assets';

let licenses;
const textOf = (wanted) =>
  licenses.find(({ name }) => name.split(' ')[0] === wanted)?.paragraphs.join(' ');

beforeAll(async () => {
  licenses = await readLicenses(nodeAssets);
});

test("each of the app's packages has a license text", () => {
  expect(Object.keys(dependencies).filter((name) => !textOf(name))).toEqual([]);
});

test('a package that only another package needs has its own license file', () => {
  expect(textOf('scheduler')).toMatch(/Meta Platforms.*Permission is hereby granted/);
});

test('a standard text names the makers in place of its sample copyright', () => {
  expect(textOf('Whisper')).toMatch(/OpenAI.* MIT License Permission is hereby granted/);
});

test("FFmpeg's LGPL comes with the GPL", () => {
  expect(textOf('FFmpeg')).toMatch(/LESSER GENERAL PUBLIC LICENSE.*GNU GENERAL PUBLIC LICENSE/);
});
