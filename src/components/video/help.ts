export const MAKING_HELP = {
  resolution: {
    title: 'Resolution',
    body: '720p is sharp on a phone and quick to send. 1080p suits a TV or a projector, takes about twice the space, and comes with the full version.',
  },
  make: {
    title: 'Make video',
    body: 'Makes an MP4 on this phone. Nothing is uploaded. If you switch to another app or close this one, it carries on when you come back.',
  },
  videos: {
    title: 'Your videos',
    body: 'A video stays until you delete it or its show. Tap one to watch, save or share it. The button at the top of the Library lists them all.',
  },
};
