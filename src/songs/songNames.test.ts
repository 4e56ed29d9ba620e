import { namesOf } from './songNames';

test.each([
  ['AUD-20261030-WA0007.mp3', true, 'Recording 1'],
  ['', true, 'Recording 1'],
  ['IMG_4821.MOV', false, 'Video 2'],
  ['PXL_20261030_181502123.TS.mp4', false, 'Video 2'],
  ['1000012345.mp4', false, 'Video 2'],
  ['1999.mp3', true, '1999'],
  ['Video Killed the Lantern.mp4', false, 'Video Killed the Lantern'],
])('beside Video 1, "%s" without tags (sound only: %s) is named %s', (name, isSoundOnly, title) => {
  expect(namesOf(name, { isSoundOnly }, ['Video 1']).title).toBe(title);
});

test('blank tags count as none', () => {
  expect(namesOf('Boo.mp3', { title: ' ', artist: '\n' }, [])).toEqual({ title: 'Boo' });
});
