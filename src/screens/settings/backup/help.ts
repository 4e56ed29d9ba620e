export const BACKUP_HELP = {
  backUp: {
    title: 'Back up',
    body: [
      'Makes one file with your songs, shows, lyrics, porch and playlist. Save it somewhere off this phone, such as a cloud drive.',
      'Finished videos and your purchase are not in it. Save the videos to Photos, and keep your purchase ID for Restore purchase.',
    ].join('\n\n'),
  },
  openBackup: {
    title: 'Open a backup',
    body: "Adds the shows from a backup, or a show that someone sent you. Nothing of yours is overwritten. A show that you have already isn't added again, and another version of one goes in beside it.",
  },
  bringBack: {
    title: 'Bring it back',
    body: "A library that couldn't be opened was set aside on this phone. This adds its songs to your Library, with their faces, lyrics and videos wherever those can still be read.",
  },
  deleteOld: {
    title: 'Delete it',
    body: 'Frees the space taken by the library that was set aside. The shows in your Library stay.',
  },
};
