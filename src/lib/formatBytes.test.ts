import { formatBytes } from './formatBytes';

test.each([
  [1, '1 KB'],
  [31_752_000, '32 MB'],
  [1_590_000_000, '1.6 GB'],
])('%d bytes read as %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});
