export const CAST_HELP = {
  pumpkins: {
    title: 'Pumpkins',
    body: 'How many faces are on stage, from one to six. A face that you take off the stage keeps its carving.',
  },
  singers: {
    title: 'Singers',
    body: "How many of your porch's pumpkins have a part. The others are lit too, and listen. To change the porch itself, open the projector and tap Align.",
  },
  shareMode: {
    title: 'Who sings',
    body: [
      'Auto: pumpkins take turns on solo lines, and all join in when several voices sing.',
      'Turns: pumpkins hand over after each sentence.',
      'Together: every pumpkin sings every line.',
      'Solo: pumpkin 1 sings while the others sway to the beat.',
    ].join('\n\n'),
  },
  energy: {
    title: 'Energy',
    body: 'How much the pumpkins dance and clown. Calm suits a ballad, and Wild a party. However much a face moves, its light stays on its pumpkin.',
  },
  ownFaces: {
    title: 'Own faces for videos',
    body: "Gives this show up to six pumpkins of its own in place of your porch's, here and in the videos that you share. The projector always lights your porch.",
  },
};
