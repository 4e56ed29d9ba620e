/** Its message is for the user. */
export class MidiError extends Error {}

export const MIDI_PROBLEMS = {
  notMidi: "This isn't a MIDI file. Choose a .mid or .kar file.",
  tooBig: 'This MIDI file is larger than 1 MB, the most that can be played.',
  tooLong: 'This MIDI file is longer than 15 minutes, the most that can be played.',
  cutShort: 'This MIDI file is cut short. Try copying or downloading it again.',
  damaged: "This MIDI file is damaged and can't be played.",
  noNotes: 'This MIDI file has no notes to play.',
};
