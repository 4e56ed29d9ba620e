import fc from 'fast-check';

import { closeLipsEarly, FRAME_MS, holdShapes } from './mouthTiming';
import { VISEMES } from '../analysis/types';

// A track is written as a letter a frame.
const LETTERS = '.aeoumfl';
const write = (track) => Array.from(track, (viseme) => LETTERS[viseme]).join('');
const through = (pass, letters) =>
  write(pass(Uint8Array.from(letters, (letter) => LETTERS.indexOf(letter))));

const anyTrack = fc.uint8Array({ max: VISEMES.length - 1, maxLength: 200, size: 'max' });
const timed = (track) => write(holdShapes(closeLipsEarly(track)));

test('the lips close before an m is heard', () => {
  expect(through(closeLipsEarly, 'aaaaaammmmee')).toBe('aaaammmmmmee');
});

test('a brief p is lengthened backward, leaving the next vowel on time', () => {
  expect(through(closeLipsEarly, 'aaaaaaameee')).toBe('aaammmmmeee');
});

test('a one-frame flicker is dropped', () => {
  expect(through(holdShapes, 'aaaaaaeaaaaaa')).toBe('aaaaaaaaaaaaa');
});

test('shapes that last long enough are left alone', () => {
  expect(through(holdShapes, '.....aaaaaeeeeee.....')).toBe('.....aaaaaeeeeee.....');
});

test('a shape with no room before an m leaves the mouth open, not shut', () => {
  expect(through(holdShapes, 'aaaaaeeemmmmm')).toBe('aaaaaaaammmmm');
});

test('a run of quick syllables still moves the mouth', () => {
  expect(through(holdShapes, 'aaaeeeoooaaaeee')).toBe('aaaaaoooooeeeee');
});

test('once singing starts, every shape is held for at least 70 ms', () => {
  const held = (track) =>
    (
      timed(track)
        .replace(/^\.+/, '')
        .match(/(.)\1*/g) ?? []
    )
      .slice(0, -1)
      .every((run) => run.length * FRAME_MS >= 70);
  fc.assert(fc.property(anyTrack, held), { seed: 1 });
});

test('no closing of the lips is lost', () => {
  const kept = (track) => {
    const shown = timed(track);
    return [...write(track)].every((letter, frame) => letter !== 'm' || shown[frame] === 'm');
  };
  fc.assert(fc.property(anyTrack, kept), { seed: 1 });
});
