export const TIMELINE_HELP = {
  timeline: {
    title: 'Timeline',
    body: [
      "Press play to preview the show. Tap or drag along the singer's voice to move through the song.",
      'Each phrase has the color of the pumpkin that sings it. White means several pumpkins, and gray means muted.',
    ].join('\n\n'),
  },
};
