export const PRIVACY_STATEMENT = [
  {
    icon: 'cellphone-lock',
    title: 'It all happens on your phone',
    body: "Your songs, lyrics, shows and videos are kept in the app's own storage, and the app never uploads them. They leave only when you save, share, send or back them up.",
  },
  {
    icon: 'eye-off-outline',
    title: 'Nobody is watching',
    body: 'There is no account, no advertising and no tracking. The app sends no analytics and no crash reports.',
  },
  {
    icon: 'microphone-outline',
    title: 'Your voice',
    body: [
      'The microphone is used for karaoke and for recording a greeting. Your voice is stored only if you turn it into a show or a video.',
      'With Wait for visitors, the microphone stays on while the night plays, only to notice a voice. Nothing that it hears is recorded, stored or sent.',
    ].join('\n\n'),
  },
  {
    icon: 'image-outline',
    title: 'Your photos and files',
    body: 'The app adds the videos you save to Photos, and never looks at your other pictures. It opens only the files that you pick or share with it, keeps only the sound of a video, and never visits a shared link. A photo that you pick for a video is kept with its show.',
  },
  {
    icon: 'web',
    title: 'Buying and restoring',
    body: [
      'When Unlock opens in the free version, the app asks our server for the price and how to pay. That request carries nothing about you, and the answer is remembered for a day.',
      'Buying sends a random order number, and your email address if you ask for a receipt. Until the order is paid or you leave it, the app checks on it by itself with that number. Restoring sends your purchase ID, or your address if you have lost the ID. Otherwise the app sends nothing.',
      "Our server keeps those with the order's price, dates and payment reference. It holds your IP address for about a minute, to limit abuse, and doesn't log it. You pay outside the app, which never sees your card or bank details.",
    ].join('\n\n'),
  },
  {
    icon: 'tray-arrow-up',
    title: 'Back up and Send',
    body: [
      'Back up makes a file of your songs, recordings, shows, lyrics, porch and playlist, and any photos that you chose for videos. Send makes a file of one show, with its song or recording and its lyrics.',
      'Neither holds your purchase ID. The file goes only where you share it. It has no password, so anyone who gets it can open it.',
    ].join('\n\n'),
  },
  {
    icon: 'cloud-outline',
    title: 'Phone backups',
    body: [
      "If you back up your iPhone to iCloud or a computer, the backup includes this app's songs, recordings, shows, videos and purchase ID. You can leave the app out of iCloud Backup in the iPhone's settings.",
      'On Android, cloud backup is turned off for this app. A direct transfer to a new phone may still bring its data along.',
    ].join('\n\n'),
  },
  {
    icon: 'trash-can-outline',
    title: 'Deleting',
    body: 'Deleting a show removes its videos, and its song too unless another show uses it. Deleting the app removes everything that it stored. Videos, shows and backups that you saved or shared stay where you put them.',
  },
];
