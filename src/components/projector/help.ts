export const PROJECTOR_HELP = {
  controls: {
    title: 'Projector controls',
    body: 'Tap anywhere to bring up the controls. They hide after three seconds, leaving only the faces lit. Align fits each face to a real pumpkin, and Sync matches the mouths to your speaker.',
  },
  mirroring: {
    title: 'Connecting a projector',
    body: [
      'The projector shows whatever the phone shows. An HDMI adapter is the steadiest link; choose one that also charges the phone.',
      "Without a cable, use Screen Mirroring in an iPhone's Control Center, or Cast, Screen Cast or Smart View in Android's quick settings.",
    ].join('\n\n'),
  },
  doNotDisturb: {
    title: 'Do Not Disturb',
    body: "Calls and messages would appear on your pumpkins for the whole street to read. Turn on Do Not Disturb first: it is under Focus in an iPhone's Control Center, and in Android's quick settings. Alarms still ring, and the show carries on by itself afterward.",
  },
  align: {
    title: 'Align',
    body: [
      'Watch your pumpkins, and drag each face onto its own. Pinch to resize, twist to turn, and pull a dot on its outline to stretch it. A drag on the empty stage moves the chosen face too.',
      'The arrows nudge the chosen face a little at a time. Stage nudges all the faces together, for when the projector gets bumped. The numbered button chooses the next face.',
      'Undo takes back one change. Reset starts again from the plain line-up, and Porch goes back to your porch layout, or forgets it.',
    ].join('\n\n'),
  },
  porchLayout: {
    title: 'Use it for',
    body: 'Every show: this becomes your porch layout, which all shows, the playlist and karaoke follow.\n\nThis show: it keeps an alignment of its own, and the porch layout stays as it is.',
  },
  brightness: {
    title: 'Brightness',
    body: 'Dims the faces. Lower it if the projector is so bright that their colors wash out on the pumpkins.',
  },
  glow: {
    title: 'Glow',
    body: 'How far the light spreads beyond the cut-outs. Tighten it if it spills past your pumpkins onto the wall.',
  },
  mirror: {
    title: 'Mirror',
    body: 'Flips the picture left to right, for projecting from behind onto a sheet or a window.',
  },
};
