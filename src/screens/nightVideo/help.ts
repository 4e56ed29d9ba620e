export const NIGHT_VIDEO_HELP = {
  delay: {
    title: "Build in the speaker's delay",
    body: 'Turn this on if the projector will send its sound to the same wireless speaker that you synced the phone with. Leave it off for its own speaker, or one on a cable.',
  },
};
