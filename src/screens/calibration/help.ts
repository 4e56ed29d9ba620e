export const CALIBRATION_HELP = {
  offset: {
    title: 'Offset',
    body: 'Moves the faces in time, by up to 300 ms either way. Plus makes them wait for a slow speaker, as Bluetooth ones are. Minus sends them ahead, for a projector that shows them late, as wireless ones do.',
  },
  verdict: {
    title: 'When does the mouth open?',
    body: 'It should open right on the click. Tap Too early or Too late, once or several times, until it does.',
  },
  click: {
    title: 'Play the click',
    body: 'Clicks once a second, and the pumpkin opens its mouth on each click. Use the speaker and the projector that you will use on the night, and stand where your visitors will.',
  },
};
