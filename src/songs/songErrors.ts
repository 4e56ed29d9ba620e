export const MAX_SONG_MINUTES = 15;

const MESSAGES = {
  empty: 'This file is empty. Pick an mp3, m4a, wav or aac file with sound in it.',
  notAudio:
    "This file isn't audio that the app can read. Pick an mp3, m4a, wav or aac file without copy protection.",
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
