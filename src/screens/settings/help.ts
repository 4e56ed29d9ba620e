export const SETTINGS_HELP = {
  fullVersion: {
    title: 'Full version',
    body: 'One payment unlocks whole songs, removes the watermark and adds 1080p video. Once you have it, your purchase ID is shown here.',
  },
  blink: { title: 'Blink', body: 'Each pumpkin blinks every two to six seconds.' },
  glance: {
    title: 'Glance',
    body: 'Pumpkins look around now and then, at the street and at each other.',
  },
  followSinger: {
    title: 'Follow the singer',
    body: "Pumpkins that aren't singing look toward the ones that are.",
  },
  sync: {
    title: 'Sync the sound',
    body: 'Sets the offset between the sound and the faces. Slide it, or find it by ear and eye: a pumpkin mouths an uneven click, and you say whether it is early or late.',
  },
  recordingDelay: {
    title: 'Recording delay',
    body: 'If your voice comes out behind the music in a karaoke video, raise this before you sing again. Wired headphones need about 40 ms, and Bluetooth ones about 250.',
  },
  clearCache: {
    title: 'Clear cache',
    body: 'Frees the space taken by working copies of your songs. Your shows, songs and videos all stay, and each song takes a moment longer the next time it plays.',
  },
  help: { title: 'Help', body: 'The help for every control in the app, in one place.' },
  privacy: { title: 'Privacy', body: 'What stays on your phone, and the little that leaves it.' },
  licenses: {
    title: 'Licenses',
    body: 'The software, lettering and recordings that this app was made with.',
  },
};
