export const LYRICS_HELP = {
  file: {
    title: 'Lyrics file',
    body: [
      "An .lrc file is a song's words with a time before each line. Import one to direct the show line by line. Without one, you direct the phrases found in the singing.",
      'A file can name its singers after the time: v2: for pumpkin 2, v1,3: for two of them, all: for everyone, or M:, F: and D: in a duet. Share saves your choices in the file the same way.',
    ].join('\n\n'),
  },
  timing: {
    title: 'Lyrics timing',
    body: 'Moves every line earlier or later, for a file made for another cut of the song. Play the song and adjust until each line lights up as it is sung.',
  },
  singers: {
    title: 'Who sings what',
    body: [
      'Tap a number to give a line or phrase to that pumpkin, and tap it again to take it back. A ring shows who sings when you have chosen nobody. Tap the words or the time to play from there.',
      "Mute a phrase if the pumpkins are mouthing along to an instrument. Where a line and a phrase both have singers, the line's are used.",
      "A warning means that you chose a pumpkin who isn't on stage. It is left out until you add it in the editor.",
    ].join('\n\n'),
  },
  split: {
    title: 'Split a phrase',
    body: 'Drag this close-up of the voice until the playhead is where another pumpkin should take over, then tap the scissors. Join, on the second half, puts them back together.',
  },
  undo: {
    title: 'Undo and redo',
    body: 'Changes are saved as you make them. Until you leave this screen, you can take each one back, even replacing or removing the lyrics.',
  },
};
