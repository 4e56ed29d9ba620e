import { MAX_SONG_MINUTES } from './songLength';

const MESSAGES = {
  unreachable:
    "This file couldn't be opened. If it is in the cloud or a chat, download it there first, then try again.",
  cutShort:
    'This file is cut short, and too little of it is there to play. Download it again, or ask for it to be sent again.',
  silentVideo: 'This video has no sound. Pick one in which somebody sings or speaks.',
  empty: 'This file is empty. Pick a song or a video with sound in it.',
  notAudio:
    "This file isn't audio that the app can read. Pick a video, or a song without copy protection, such as an mp3, m4a or wav.",
  tooLong: `This song is longer than ${MAX_SONG_MINUTES} minutes. Pick a shorter one.`,
  noSpace: "There isn't enough free space on this phone. Free some up and try again.",
};

/** A song that can't be taken in. Its message is written for the user. */
export class ImportError extends Error {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[reason], options);
  }
}

export class SongMissingError extends Error {
  constructor() {
    super('Song file missing');
  }
}

/** What to tell the user when picking, importing or analyzing a song has thrown. */
export function describeImportError(error: unknown): string {
  return error instanceof ImportError || error instanceof SongMissingError
    ? error.message
    : 'Something went wrong. Check that the phone has free space, then try again.';
}
