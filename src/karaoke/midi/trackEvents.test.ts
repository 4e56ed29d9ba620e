import fc from 'fast-check';

import { KIND, trackEvents } from './trackEvents';
import { midiFile } from '../../../test/support/midiFile';

/** The file's header and its first track's. */
const HEADER_BYTES = 22;

/** Each kind of event as `midi-file` takes it, and as it should be read. */
function everyKind({ channel, first, second, text }) {
  const data = Uint8Array.from(Buffer.from(text));
  const note = { channel, noteNumber: first, velocity: second };
  const values = { channel, first, second };
  return [
    { written: { type: 'noteOn', ...note }, read: { kind: KIND.noteOn, ...values } },
    { written: { type: 'noteOff', ...note }, read: { kind: KIND.noteOff, ...values } },
    {
      written: { type: 'pitchBend', channel, value: 128 * second + first - 8192 },
      read: { kind: KIND.bend, ...values },
    },
    {
      written: { type: 'programChange', channel, programNumber: first },
      read: { kind: KIND.program, channel, first },
    },
    {
      written: { type: 'channelAftertouch', channel, amount: first },
      read: { kind: KIND.pressure, channel, first },
    },
    { written: { type: 'lyrics', text }, read: { kind: KIND.lyrics, data } },
    { written: { type: 'sysEx', data }, read: { kind: KIND.sysEx, data } },
  ];
}

const anyEvent = fc
  .record({
    tick: fc.oneof(fc.nat(300), fc.nat(2 ** 28 - 1)),
    // So few that an event often repeats a status, which is then left out.
    channel: fc.constantFrom(0, 15),
    first: fc.nat(127),
    second: fc.nat(127),
    text: fc.string({ maxLength: 200, size: 'max' }),
  })
  .chain(({ tick, ...values }) =>
    fc.constantFrom(...everyKind(values).map((event) => ({ ...event, tick }))),
  );

test('any track that midi-file writes is read back event for event', () => {
  const readsBack = (events) => {
    const bytes = midiFile([events.map(({ tick, written }) => ({ tick, ...written }))]);
    const expected = events.map(({ tick, read }) => ({ tick, ...read }));
    expect([...trackEvents(bytes.subarray(HEADER_BYTES), 0)]).toMatchObject([
      ...expected.sort((a, b) => a.tick - b.tick),
      { kind: KIND.endOfTrack },
    ]);
  };
  const anyTrack = fc.array(anyEvent, { maxLength: 40, size: 'max' });
  fc.assert(fc.property(anyTrack, readsBack), { seed: 1031, numRuns: 40 });
});
