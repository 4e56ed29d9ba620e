export const ANALYSIS_HELP = {
  analysis: {
    title: 'Analysis',
    body: [
      "The app lifts the singer's voice out of the music, then works out a mouth shape for every moment of it. This happens once for each song, right on this phone.",
      'Hide lets it go on while you do something else. Cancel removes a song that you have just added. If the app is closed first, the show waits in your library.',
    ].join('\n\n'),
  },
};
