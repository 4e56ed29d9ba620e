export const PLAYLIST_HELP = {
  shows: {
    title: "Tonight's shows",
    body: 'These play one after another, from the top, on your porch layout. The arrow moves a show earlier, and × takes it off the list. A show whose song is missing is skipped.',
  },
  loop: {
    title: 'Loop',
    body: 'After the last show, the playlist starts again from the first.',
  },
  pause: {
    title: 'Pause',
    body: 'How long the pumpkins catch their breath between songs.',
  },
  betweenSongs: {
    title: 'Between songs',
    body: 'Look around: the faces stay lit, blink and watch the street.\n\nGo dark: they are plain pumpkins until the next song startles someone.',
  },
  stopTime: {
    title: 'Stop time',
    body: 'Ends the night by itself. The faces go dark, and the phone is allowed to sleep.',
  },
  stopAt: {
    title: 'Stop at',
    body: 'No song starts after this time, and the one that is playing is sung to its end.',
  },
  start: {
    title: 'Start the night',
    body: 'Plays the playlist on the projector. It carries on by itself after a call or an alarm. Keep the phone charging and this app in front.',
  },
};
