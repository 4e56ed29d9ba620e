export const LIVE_HELP = {
  level: {
    title: 'Microphone level',
    body: 'How loud the microphone hears you. The pumpkins get used to your room and your voice within a few seconds, so there is nothing to set. If the bar hardly moves, come closer to the phone.',
  },
};
