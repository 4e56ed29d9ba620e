/** Its message is written for the user. */
export class LyricsError extends Error {}

/** The words were read, but listening to the song can't time them. */
export class CannotTimeError extends LyricsError {}
