export const PLAYLIST_HELP = {
  shows: {
    title: "Tonight's shows",
    body: [
      'These play one after another on your porch, all equally loud. The total is one round, with its pauses, jokes and greetings.',
      'Drag a show by its handle to move it, and tap it to choose where it starts and ends. A show can be added twice. One whose song is missing is skipped.',
    ].join('\n\n'),
  },
  options: {
    title: 'Options',
    body: 'When the night starts and stops, whether it shuffles or waits for visitors, and what happens between songs.',
  },
  video: {
    title: 'Save the night as one video',
    body: "Makes a video of the playlist for your projector's USB port, so that the phone can stay in your pocket. It loops cleanly, with the faces where you aligned them and every song equally loud.",
  },
  start: {
    title: 'Start the night',
    body: 'Plays the playlist on the projector. It carries on by itself after a call, an alarm or another app. Keep the phone charging and this app in front.',
  },
};
