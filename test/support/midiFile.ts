import { writeMidi } from 'midi-file';

/** At the default tempo, a tick is then a millisecond. */
const TICKS_PER_BEAT = 500;

/** Each track is a list of events with a `tick`, or of lists of them. */
export function midiFile(tracks, header = {}) {
  const data = {
    header: { format: 1, numTracks: tracks.length, ticksPerBeat: TICKS_PER_BEAT, ...header },
    tracks: tracks.map((track) => {
      const events = track.flat().sort((a, b) => a.tick - b.tick);
      const timed = events.map((event, index) => ({
        channel: 0,
        ...event,
        deltaTime: event.tick - (events[index - 1]?.tick ?? 0),
      }));
      return [...timed, { type: 'endOfTrack', deltaTime: 0 }];
    }),
  };
  return Uint8Array.from(writeMidi(data, { running: true }));
}

export const note = (tick, length, noteNumber = 69, { velocity = 100, channel = 0 } = {}) => [
  { tick, type: 'noteOn', noteNumber, velocity, channel },
  { tick: tick + length, type: 'noteOff', noteNumber, velocity, channel },
];

export const drum = (tick, key) => note(tick, 10, key, { channel: 9 });
export const program = (programNumber) => ({ tick: 0, type: 'programChange', programNumber });
export const bend = (tick, value) => ({ tick, type: 'pitchBend', value });
export const tempo = (tick, bpm) => ({ tick, type: 'setTempo', microsecondsPerBeat: 60e6 / bpm });

export const CONTROLS = { volume: 7, pan: 10, expression: 11, sustain: 64 };
export const control = (tick, controllerType, value) => ({
  tick,
  type: 'controller',
  controllerType,
  value,
});

/** One event of this type every half second. Each character is written as one byte. */
export const words = (type, texts) =>
  texts.map((text, index) => ({ tick: index * 500, type, text }));
