export const RENDER_HELP = {
  look: {
    title: 'Look',
    body: [
      'Porch, Graveyard and Patch: whole pumpkins under the moon, for sending to friends.',
      'My photo: they sit in front of a picture that you pick.',
      "Projector: only the faces, on black, for playing from a projector's USB port. In landscape, the faces land where you aligned them on your pumpkins.",
    ].join('\n\n'),
  },
  photo: {
    title: 'Change photo',
    body: 'Picks another picture to go behind the pumpkins. The app keeps a copy with this show, and sees no other photo.',
  },
  aspect: {
    title: 'Shape',
    body: 'Landscape suits a TV or a projector, portrait fills a phone, and square fits a feed. The pumpkins rearrange themselves to fit.',
  },
  more: {
    title: 'More',
    body: "A title, the pumpkins' names, captions and the moving camera, none of which the Projector look has. The start and end can be set to the second here too.",
  },
  title: {
    title: 'Title',
    body: 'Your own words above the pumpkins, such as "Happy Halloween, Grandma!", in any language and with any emoji. They open and close the video, and come back whenever the camera pulls out.',
  },
  names: {
    title: 'Names',
    body: 'Gives each pumpkin a ribbon with a name on it, so that they can be your family or your friends.',
  },
  captions: {
    title: 'Captions',
    body: 'Shows the words, and lights each one as it is sung. A show needs lyrics for this: add them under Lyrics in the editor.',
  },
  camera: {
    title: 'Moving camera',
    body: 'The camera opens wide, goes to whoever sings and pulls back for everyone, on the beat. Turn it off to hold the whole scene.',
  },
  start: {
    title: 'Start',
    body: 'Where in the song the video begins. On the timeline, drag the left handle, or drag between the handles to move the whole part.',
  },
  end: {
    title: 'End',
    body: 'Where in the song the video stops. You can also drag the right handle on the timeline.',
  },
  bestPart: {
    title: 'Back to the best part',
    body: "A new video starts on the song's liveliest run of whole lines that fits, or on the show's own start and end. This goes back to that.",
  },
};
