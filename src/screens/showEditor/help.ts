import { MAX_NAME_LENGTH } from '../../show/show';

export const EDITOR_HELP = {
  faces: {
    title: 'Faces',
    body: 'Tap a face, here or on the stage, to carve it: eyes, nose, mouth, glow color, size and position. Every change saves by itself.',
  },
  lyrics: {
    title: 'Lyrics',
    body: 'Choose which pumpkins sing each line. Use the phrases that the app found, or paste the words and it times them. Your choices come before “Who sings”.',
  },
  more: {
    title: 'More',
    body: "The rest of this show's settings: its energy, its start and end, its name, and Sing this for karaoke. Once you have a porch, “Own faces for videos” is here too.",
  },
  singThis: {
    title: 'Sing this',
    body: "Karaoke to this song, with its singer taken out. The show's pumpkins mouth your voice, and its words light up as they are due.",
  },
  rename: {
    title: 'Rename',
    body: `Changes what this show is called in the Library and the playlist, in up to ${MAX_NAME_LENGTH} characters.`,
  },
  projector: {
    title: 'Projector',
    body: 'Plays the show full screen with only the faces lit. Mirror your phone to a projector, aim it at real pumpkins and set up your porch with Align.',
  },
  render: {
    title: 'Render',
    body: "Exports the show as a video, to send to friends or to play from a projector's USB port. The videos you have made are there too.",
  },
};
