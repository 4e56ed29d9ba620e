export const LYRICS_HELP = {
  words: {
    title: 'Edit the words',
    body: [
      'Copy the words from anywhere, then press and hold in the box to paste them. The app listens to the song, on this phone, and times every word. The pumpkins then take turns line by line, and shape the words better.',
      'Headings, a title and marks like (x2) can stay in, and a chorus need only be written once. Listen to the lines marked Unsure, and correct any that are wrong.',
    ].join('\n\n'),
  },
  file: {
    title: 'Open a file',
    body: [
      'Choose a text file of the words, and the app times them just as if you had pasted them. An .lrc, .srt or .vtt file brings its own times. With no words, you direct the phrases found in the singing.',
      'A file can name the singers before a line: v2: for pumpkin 2, v1,3: for two of them, all: for everyone, or M:, F: and D: in a duet. When you replace the lyrics, lines that match keep their singers.',
    ].join('\n\n'),
  },
  share: {
    title: 'Share the lyrics',
    body: 'Makes an .lrc file with the time of each line and word, and your choice of singers. Music players can read it, and so can this app on another phone.',
  },
  tapAlong: {
    title: 'Tap along',
    body: 'Play the song, and tap the button just as the large line starts to be sung. Undo takes back the last tap and rewinds a little, so you can try it again.',
  },
  line: {
    title: 'Correct a line',
    body: [
      'The arrows move the start of this line by a tenth of a second or a whole one. Edit changes its words, or removes it.',
      'If other lines have the same words, “Use for all” gives them the singers of this one.',
    ].join('\n\n'),
  },
  timing: {
    title: 'Move all lines',
    body: 'Moves every line earlier or later, for a file made for another cut of the song. Play the song and adjust until each line lights up as it is sung.',
  },
  singers: {
    title: 'Who sings what',
    body: [
      'Tap a number to give a line or phrase to that pumpkin, and tap it again to take it back. A ring shows who sings when you have chosen nobody.',
      "Tap the words or the time to play from there, and to correct a line or to mute or split a phrase. Where a line and a phrase both have singers, the line's are used.",
      "A warning means that you chose a pumpkin who isn't on stage. It is left out until you add it in the editor.",
    ].join('\n\n'),
  },
  phrase: {
    title: 'Mute or split a phrase',
    body: [
      'Tap a phrase to bring up these tools. Mute it if the pumpkins are mouthing along to an instrument.',
      'To split it, drag the close-up of the voice until the playhead is where another pumpkin should take over, then tap the scissors. Join, on the second half, puts them back together.',
    ].join('\n\n'),
  },
  undo: {
    title: 'Undo and redo',
    body: 'Changes are saved as you make them. Until you leave this screen, you can take each one back, even replacing or removing the lyrics.',
  },
};
