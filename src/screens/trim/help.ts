export const TRIM_HELP = {
  trim: {
    title: 'Start and end',
    body: 'Plays only a part of the song, with fades, on the projector and in the playlist.',
  },
  start: {
    title: 'Start',
    body: 'Where in the song the show begins. It fades in, and the pumpkins wake up there. Drag the left handle on the timeline, or step a second at a time.',
  },
  end: {
    title: 'End',
    body: 'Where the show fades out and the pumpkins take their bow. A visitor stays about half a minute, so a chorus is often enough. The song itself stays whole.',
  },
};
