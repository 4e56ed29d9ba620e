export const SYNC_HELP = {
  offset: {
    title: 'Offset',
    body: 'Moves the faces in time. Plus makes them wait for a slow speaker: try 200 ms for Bluetooth and 2,000 ms for AirPlay. Minus sends them ahead, for a wireless projector that shows them late.\n\nEach speaker keeps an offset of its own.',
  },
  verdict: {
    title: 'When does the mouth open?',
    body: 'It should open right on every click. Slide the offset until the rhythms match, then tap Too early or Too late until it does.',
  },
  click: {
    title: 'Play the click',
    body: 'Plays an uneven rhythm, and the pumpkin opens its mouth on each click. Use the speaker and the projector that you will use on the night, and stand where your visitors will.',
  },
};
