export const KARAOKE_HELP = {
  sing: {
    title: 'Sing',
    body: 'Starts the backing track and records your voice, for up to 15 minutes. The recording is held in memory only: it is saved on this phone if you make a video of it, and is gone otherwise.',
  },
  songs: {
    title: 'Songs',
    body: 'Sing to any show in your Library, to an audio file (mp3, m4a, wav or aac), which joins your Library, or to a MIDI karaoke file (.mid or .kar). You can also sing without one.\n\nFor a party, add several. The top one is sung first, and Next song moves on.',
  },
  singer: {
    title: 'Original singer',
    body: "How much of the song's own singer you hear, and your video keeps. Off leaves the band and a faint trace. Turn it up to learn a tune, or to Full for a track that has no singer.",
  },
  key: {
    title: 'Key',
    body: 'Moves a MIDI backing track up or down by half steps, to suit your voice. If the high notes are a strain, try −2.',
  },
  words: {
    title: 'Words',
    body: "They light up as they are due, and dots count you in after a break. A show's words can be pasted, and the app times them. A MIDI file brings its own, or takes them from a timed lyrics file (.lrc, .srt or .vtt).",
  },
  more: {
    title: 'More',
    body: 'How many pumpkins mouth your voice, how they share it, and their energy. A show brings its own, and a change here leaves the show as it is.',
  },
  projector: {
    title: 'Karaoke on a projector',
    body: 'Fills the screen with the faces on black, aligned as on your porch. They go on following your voice. Tap the screen for the controls.\n\nShow words is for a television. Leave it off for real pumpkins, so that only the faces are lit.',
  },
  makeVideo: {
    title: 'Make video',
    body: 'Mixes your voice with the backing track and saves it as a show in your Library, ready to render as a video.\n\nThe round buttons beside it start the song over, or carry on from where you paused.',
  },
};
