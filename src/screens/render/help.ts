export const RENDER_HELP = {
  look: {
    title: 'Look',
    body: [
      'Porch: whole pumpkins under the moon, for sending to friends.',
      "Projector: only the faces, on black, for playing from a projector's USB port. In landscape, the faces land where you aligned them on your pumpkins.",
    ].join('\n\n'),
  },
  aspect: {
    title: 'Shape',
    body: 'Landscape suits a TV or a projector, portrait fills a phone, and square fits a feed. The pumpkins rearrange themselves to fit.',
  },
  start: {
    title: 'Start',
    body: 'Where in the song the video begins. At first, that is just before the singing. You can also drag the left handle on the timeline.',
  },
  end: {
    title: 'End',
    body: 'Where in the song the video stops. You can also drag the right handle on the timeline.',
  },
  resolution: {
    title: 'Resolution',
    body: '720p is sharp on a phone and quick to send. 1080p suits a TV or a projector, takes about twice the space, and comes with the full version.',
  },
  make: {
    title: 'Make video',
    body: "Makes an MP4 on this phone, with the song's own sound. Nothing is uploaded. If you switch to another app, it waits, and carries on when you come back.",
  },
  videos: {
    title: 'Your videos',
    body: "This show's videos stay here until you delete them or the show. Tap one to watch, save or share it.",
  },
};
