const PLACING =
  'The projector follows it, on your porch too. Videos with scenery seat the pumpkins on their own steps.';

export const FACE_HELP = {
  character: {
    title: 'Character',
    body: 'A ready-made face: eyes, nose, mouth and glow that go together. Start from one, then change any part. A pumpkin moves like the character that it looks most like.',
  },
  eyes: {
    title: 'Eyes',
    body: 'The shape of the eyes, from friendly to frightening. All of them blink, look around and lift on loud notes.',
  },
  nose: { title: 'Nose', body: 'The shape of the nose. Pick None to leave it uncut.' },
  mouth: {
    title: 'Mouth',
    body: 'The shape of the mouth and its teeth. The pumpkin on the stage silently sings “ma, me, fo, loo” so that you can see every shape it makes.',
  },
  glow: {
    title: 'Glow color',
    body: 'The color of the light inside. Candle, Gold and Ember shine brightest on a real orange pumpkin; the others look best on a white one.',
  },
  size: {
    title: 'Size',
    body: `How big this face is, from half to twice its usual size. ${PLACING}`,
  },
  across: { title: 'Left and right', body: `Moves this face across the stage. ${PLACING}` },
  down: { title: 'Up and down', body: `Moves this face up or down the stage. ${PLACING}` },
  reset: {
    title: 'Reset size and position',
    body: 'Puts this face back in its own spot, at its usual size. Its carving stays as it is.',
  },
};
