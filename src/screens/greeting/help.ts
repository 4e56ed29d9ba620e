export const GREETING_HELP = {
  record: {
    title: 'Record',
    body: 'Records up to a minute of your voice. Nothing is saved until you make a show of it, and nothing leaves this phone.',
  },
  makeShow: {
    title: 'Make show',
    body: 'Saves your greeting as a show in your Library. There you can hear it, carve the faces, project it or make a video.\n\nThe round button beside it starts over.',
  },
};
