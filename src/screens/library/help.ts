import { MAX_SONG_MINUTES } from '../../songs/songLength';

export const LIBRARY_HELP = {
  newShow: {
    title: 'New Show',
    body: [
      `Pick songs, videos or voice messages of up to ${MAX_SONG_MINUTES} minutes each. The app finds the singer right on this phone, and nothing is uploaded.`,
      'For a file in a chat or another app, tap Share or Open in there, and choose this app.',
      "Songs inside streaming apps are locked and can't be picked. Use music that you hold the rights to.",
    ].join('\n\n'),
  },
  shortcuts: {
    title: 'More ways to play',
    body: [
      'Try the demo song: makes a show from a short Halloween song that comes with the app.',
      'Video from Photos: makes a show from the sound of a video. The app keeps only the sound.',
      'Record a greeting: turns your voice into a show, as it is or as a monster, a witch or a ghost.',
      'Karaoke: the pumpkins mouth along as you sing.',
      'Playlist: plays your shows one after another, all night.',
    ].join('\n\n'),
  },
  shows: {
    title: 'Your shows',
    body: 'Tap a show to open it. Its ⋮ button renames it, changes its song, duplicates it or deletes it, and swiping it left does the last two. A duplicate shares the song, so it takes almost no space.',
  },
  send: {
    title: 'Send a show',
    body: "Send, under a show's ⋮ button, shares one file with its song, faces and lyrics. Anyone with this app can open it. Your porch, photos and videos stay with you.",
  },
  relink: {
    title: 'Relink',
    body: "The app's copy of this song is gone. Pick the song again and the mouths are worked out afresh. Your faces, layout and lyrics are kept.",
  },
};
