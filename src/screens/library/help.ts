import { MAX_SONG_MINUTES } from '../../songs/songErrors';

export const LIBRARY_HELP = {
  newShow: {
    title: 'New Show',
    body: [
      `Pick an mp3, m4a, wav or aac file of up to ${MAX_SONG_MINUTES} minutes. The app finds the singer right on this phone, and nothing is uploaded.`,
      "Songs inside streaming apps are locked and can't be picked. Use music that you hold the rights to.",
    ].join('\n\n'),
  },
  shortcuts: {
    title: 'More ways to play',
    body: [
      'Try the demo song: makes a show from a short Halloween song that comes with the app.',
      'Record a greeting: turns your own voice into a show.',
      'Karaoke: the pumpkins mouth along as you sing.',
      'Playlist: plays your shows one after another, all night.',
    ].join('\n\n'),
  },
  shows: {
    title: 'Your shows',
    body: 'Tap a show to open it. Its ⋮ button renames it, changes its song, duplicates it or deletes it, and swiping it left does the last two. A duplicate shares the song, so it takes almost no space.',
  },
  relink: {
    title: 'Relink',
    body: "The app's copy of this song is gone. Pick the song again and the mouths are worked out afresh. Your faces, layout and lyrics are kept.",
  },
};
