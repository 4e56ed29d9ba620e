import { formatTime } from '../lib/formatTime';
import type { Show } from '../show/show';
import type { Song } from '../show/song';

export const LINK_MESSAGE = {
  title: 'No song came with it',
  text: [
    "That was a link or a message, with no sound in it. Streaming apps keep their songs locked, so the pumpkins can't hear them.",
    'These work instead: a video from Photos, a voice message, a song that you bought as a file, or your own voice in a greeting or karaoke.',
  ].join('\n\n'),
};

export const cutShortMessage = ({ durationMs }: Song) => ({
  title: 'This file is cut short',
  text: `It was added, but it stops at ${formatTime(durationMs)} because it is cut short. For the whole song, download it again or ask for it to be sent again.`,
});

export const alreadyHereMessage = ({ name }: Show) => ({
  title: 'Already here',
  text: `It is in your library as “${name}”.`,
});
