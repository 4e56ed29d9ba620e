export const GREETING_HELP = {
  record: {
    title: 'Record',
    body: 'Records your voice, for up to a minute in all. Nothing is saved until you make a show of it, and nothing leaves this phone.',
  },
  parts: {
    title: 'Parts',
    body: 'Record one line at a time, and the pumpkins can talk to each other. Each part has its own voice and pumpkin.\n\nTap a part to hear it, change it or delete it.',
  },
  voice: {
    title: 'Voice',
    body: 'How this part sounds. You can try them all after recording.\n\nSqueaky speeds you up, so speak slowly for it. Monster slows you down.',
  },
  pumpkin: {
    title: 'Pumpkin',
    body: 'Which pumpkin speaks this part. The others listen.',
  },
  makeShow: {
    title: 'Make show',
    body: 'Saves your greeting as a show in your Library. There you can rename it, carve the faces, project it or make a video.\n\nThe round button beside it plays the whole greeting first.',
  },
};
