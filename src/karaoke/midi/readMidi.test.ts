import fc from 'fast-check';

import { MAX_CHANGES_PER_NOTE } from './channel';
import { MIDI_PROBLEMS, MidiError } from './MidiError';
import { MAX_MIDI_BYTES } from './parseMidiFile';
import { readMidi } from './readMidi';
import {
  bend,
  control,
  CONTROLS,
  drum,
  midiFile,
  note,
  tempo,
  words,
} from '../../../test/support/midiFile';
import { arrange } from '../synth/arrange';

const SEEDED = { seed: 1031, numRuns: 300 };
const SONG = midiFile([
  [tempo(0, 100), words('lyrics', ['Boo ', 'hoo'])],
  [note(0, 400), bend(100, 900), control(200, CONTROLS.volume, 80), note(500, 400), drum(500, 38)],
]);

const read = (...events) => readMidi(midiFile([events]));
const spansOf = ({ notes }) => notes.map(({ startMs, endMs }) => [startMs, endMs]);
const joined = (...parts) => Uint8Array.from(Buffer.concat(parts.map((part) => Buffer.from(part))));

describe('timing', () => {
  test('a tempo change on one track moves the notes of another', async () => {
    const song = await readMidi(midiFile([[note(1000, 500)], [tempo(500, 60)]]));

    expect(spansOf(song)).toEqual([[1500, 2500]]);
  });

  test('a file timed in film frames ignores tempo', async () => {
    const header = { ticksPerBeat: undefined, framesPerSecond: 25, ticksPerFrame: 40 };

    const song = await readMidi(midiFile([[tempo(0, 60), note(0, 700)]], header));

    expect(song.durationMs).toBe(700);
  });

  test('the tracks of a format 2 file follow one another', async () => {
    const song = await readMidi(midiFile([[note(0, 300)], [note(0, 300)]], { format: 2 }));

    expect(song.durationMs).toBe(600);
  });

  test('the beats follow the tempo', async () => {
    expect((await read(note(0, 2000), tempo(1000, 60))).beatsMs).toEqual([
      0, 500, 1000, 2000, 3000,
    ]);
  });

  test('an end mark long after the last note does not lengthen the song', async () => {
    const song = await read(note(0, 4000), { tick: 3_600_000, type: 'endOfTrack' });

    expect(song.durationMs).toBe(4000);
  });

  test('any melody, shared among tracks, is read back in order and in time', async () => {
    const lengths = fc.array(fc.integer({ min: 1, max: 999 }), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(lengths, async (melody) => {
        const spans = melody.map((length, index) => [index * 1000, index * 1000 + length]);
        const tracks = spans.map(([from, to]) => [note(from, to - from)]).reverse();

        expect(spansOf(await readMidi(midiFile(tracks)))).toEqual(spans);
      }),
      SEEDED,
    );
  });
});

describe('notes', () => {
  test('the sustain pedal holds a note until it lifts', async () => {
    const pedal = [control(0, CONTROLS.sustain, 127), control(900, CONTROLS.sustain, 0)];

    expect(spansOf(await read(pedal, note(100, 100)))).toEqual([[100, 900]]);
  });

  test('a repeated note outlives the late release of the one before it', async () => {
    expect(spansOf(await read(note(0, 510), note(500, 500)))).toEqual([
      [0, 500],
      [500, 1000],
    ]);
  });

  test('a note that is never released ends with the song', async () => {
    const [strike] = note(0, 1, 60);

    expect((await read(strike, note(0, 800))).notes[0].endMs).toBe(800);
  });

  test('one lost release does not make the later notes of that key drone', async () => {
    const [strike] = note(0, 1);

    expect(spansOf(await read(strike, note(1000, 300), note(5000, 300)))).toEqual([
      [0, 1000],
      [1000, 1300],
      [5000, 5300],
    ]);
  });

  test('a file can widen the range of its pitch bend', async () => {
    const octaveRange = [control(0, 101, 0), control(0, 100, 0), control(0, 6, 12)];

    expect((await read(octaveRange, bend(0, -8192), note(0, 100))).notes[0].bend.initial).toBe(-12);
  });

  test('a finely drawn fade is thinned, and still ends where it should', async () => {
    const fade = Array.from({ length: 101 }, (_, i) =>
      control(1 + i, CONTROLS.expression, 100 - i),
    );

    const { changes } = (await read(note(0, 200), fade)).notes[0].volume;

    expect(changes).toHaveLength(MAX_CHANGES_PER_NOTE);
    expect(changes.at(-1)).toEqual({ tMs: 101, value: 0 });
  });
});

describe('channel 11', () => {
  const sysEx = (hex) => ({ tick: 0, type: 'sysEx', data: Buffer.from(`${hex}f7`, 'hex') });
  const bank = (number) => ({ ...control(0, 0, number), channel: 10 });
  test.each([
    ['plays drums after a GS message', [sysEx('41104212401a15020f')], true],
    ['plays drums after an XG message', [sysEx('43104c080a0701')], true],
    ["plays drums from XG's bank 127", [sysEx('43104c00007e00'), bank(127)], true],
    ["plays an instrument from GS's bank 127", [sysEx('4110421240007f0041'), bank(127)], false],
  ])('%s', async (_, setUp, isDrum) => {
    const { notes } = await read(setUp, note(0, 100, 36, { channel: 10 }));

    expect(notes[0].isDrum).toBe(isDrum);
  });
});

describe('files as people really have them', () => {
  const riffSize = Uint32Array.of(SONG.length).buffer;
  test.each([
    ['a RIFF wrapper', joined('RIFF\0\0\0\0RMIDINFO\x01\0\0\0x\0data', riffSize, SONG)],
    ['an unknown chunk', joined(SONG.slice(0, 14), 'XFIH\0\0\0\x02hi', SONG.slice(14))],
    ['padding at its end', joined(SONG, '\x1a'.repeat(100))],
  ])('a file with %s reads like a clean one', async (_, bytes) => {
    expect(await readMidi(bytes)).toEqual(await readMidi(SONG));
  });

  test('a whole last track is read though its length is overstated', async () => {
    const bytes = midiFile([[note(0, 100)]]);
    bytes[21] += 4;

    expect((await readMidi(bytes)).notes).toHaveLength(1);
  });
});

describe('bad files', () => {
  const negativeLength = [0, 0xff, 0x01, 0x8f, 0xff, 0xff, 0xff, 0x78];
  test.each([
    ['an empty file', new Uint8Array(0), 'notMidi'],
    ['a web page', joined('<!doctype html>'), 'notMidi'],
    ['an oversized file', joined(SONG, new Uint8Array(MAX_MIDI_BYTES)), 'tooBig'],
    ['a 16-minute score', midiFile([[note(0, 16 * 60_000)]]), 'tooLong'],
    ['a file of words alone', midiFile([[words('lyrics', ['Boo'])]]), 'noNotes'],
    [
      'an event of negative length',
      joined(midiFile([[]]).slice(0, 18), [0, 0, 0, 8], negativeLength),
      'damaged',
    ],
  ])('%s is refused with its own message', async (_, bytes, problem) => {
    await expect(readMidi(bytes)).rejects.toThrow(MIDI_PROBLEMS[problem]);
  });

  test('a file cut off anywhere says that it is cut short', async () => {
    for (let length = 4; length < SONG.length; length++) {
      await expect(readMidi(SONG.slice(0, length))).rejects.toThrow(MIDI_PROBLEMS.cutShort);
    }
  });

  test('a corrupted file gets a clear message or can be played', async () => {
    const edits = fc.array(fc.tuple(fc.nat(SONG.length - 1), fc.nat(255)), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const bytes = SONG.slice();
        for (const [index, byte] of changes) bytes[index] = byte;
        try {
          const { tones, gain } = await arrange(await readMidi(bytes, 'windows-1252'));
          return tones.every((tone) => tone.startMs < tone.endMs && isFinite(tone.peakGain * gain));
        } catch (error) {
          return error instanceof MidiError;
        }
      }),
      SEEDED,
    );
  });
});
