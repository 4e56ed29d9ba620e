export const NIGHT_OPTIONS_HELP = {
  startTime: {
    title: 'Start time',
    body: 'Set up early and tap Start the night. The porch stays dark until this time, and then the show begins by itself. Keep the app in front.',
  },
  startAt: {
    title: 'Start at',
    body: 'When the first song begins. If that has just gone by, it begins at once.',
  },
  stopTime: {
    title: 'Stop time',
    body: 'Ends the night by itself. The faces go dark, and the phone is allowed to sleep.',
  },
  stopAt: {
    title: 'Stop at',
    body: 'No song starts after this time, and the one that is playing is sung to its end. For a latecomer, Play gives one more song.',
  },
  shuffle: {
    title: 'Shuffle',
    body: 'Plays the shows in a new order each round.',
  },
  loop: {
    title: 'Loop',
    body: 'After the last show, the playlist starts again.',
  },
  visitors: {
    title: 'Wait for visitors',
    body: [
      'The pumpkins sleep until someone calls out or taps the screen. They sing one song, and go back to sleep.',
      'The microphone stays on, only to notice a voice while they sleep. Nothing is recorded. Put the phone where it can hear your visitors.',
    ].join('\n\n'),
  },
  pause: {
    title: 'Pause',
    body: 'How long the pumpkins catch their breath between songs. A joke or a greeting comes in the middle of it.',
  },
  betweenSongs: {
    title: 'In the pause',
    body: [
      'Joke: they tell a short, kind joke after every other song, and rest after the others.',
      'Rest: they doze and pull faces, without a sound.',
      'Go dark: they are plain pumpkins until the next song startles someone.',
    ].join('\n\n'),
  },
  greeting: {
    title: 'Greeting',
    body: 'A short show that comes after every few songs, such as your own "Happy Halloween!". Record one from the Library.',
  },
  songsPerGreeting: {
    title: 'After every',
    body: 'How many songs are sung between one greeting and the next.',
  },
};
