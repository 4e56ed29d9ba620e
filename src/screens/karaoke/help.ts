export const KARAOKE_HELP = {
  sing: {
    title: 'Sing',
    body: 'Starts the backing track and records your voice, for up to 15 minutes. The recording is held in memory only: it is saved on this phone if you make a video of it, and is gone otherwise.',
  },
  backing: {
    title: 'Backing track',
    body: 'Music to sing to: an audio file (mp3, m4a, wav or aac) or a MIDI karaoke file (.mid or .kar). The words in a MIDI file light up as they are due. You can also sing without one.',
  },
  key: {
    title: 'Key',
    body: 'Moves a MIDI backing track up or down by half steps, to suit your voice. If the high notes are a strain, try −2.',
  },
  words: {
    title: 'Words',
    body: 'Add a timed lyrics file (.lrc), and each line is shown under the pumpkins as it is due.',
  },
  projector: {
    title: 'Karaoke on a projector',
    body: 'Fills the screen with the faces on black, aligned as on your porch. They go on following your voice. Tap the screen for the controls.',
  },
  makeVideo: {
    title: 'Make video',
    body: 'Mixes your voice with the backing track and saves it as a show in your Library, ready to render as a video.\n\nThe round buttons beside it start the song over, or carry on from where you paused.',
  },
};
