export const PROJECTOR_HELP = {
  controls: {
    title: 'Projector controls',
    body: 'Tap anywhere to bring up the controls. They hide after three seconds, leaving only the faces lit. Restart begins the song again, Align fits each face to a real pumpkin, Sync matches the mouths to your speaker, and Exit leaves the projector.',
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
      'Align sets up your porch, once for every show, the night and karaoke. Watch your pumpkins, and drag each face onto its own.',
      'Pinch to resize, twist to turn, and pull a dot beside a face to stretch it. A drag on the empty stage moves the chosen face too.',
    ].join('\n\n'),
  },
  porch: {
    title: 'Porch',
    body: [
      'Add or remove faces until each real pumpkin has one. All of them are lit in every show, and those without a part listen.',
      'Lead makes the chosen pumpkin number 1, which sings first and takes the solos.',
      'Forget takes the porch down, and each show goes back to its own faces.',
    ].join('\n\n'),
  },
  move: {
    title: 'Move',
    body: 'Nudges the chosen face a little at a time. Tap another face, or Next, to choose it.',
  },
  fit: {
    title: 'Fit',
    body: 'Resizes, stretches and turns the chosen face a little at a time, until its outline sits inside its pumpkin.',
  },
  stage: {
    title: 'Stage',
    body: [
      'The arrows nudge all the faces together, for when the projector gets bumped. Reset puts them back in a plain row.',
      'Mirror flips the picture left to right, for projecting from behind onto a sheet or a window.',
    ].join('\n\n'),
  },
  light: {
    title: 'Light',
    body: 'Dim the faces if their colors wash out on the pumpkins. Use less glow if light spills past them onto the wall.',
  },
  sync: {
    title: 'Sync',
    body: 'Stand where your visitors will. Say whether the mouths open early or late, as often as it takes, until they open right on the click.',
  },
};
