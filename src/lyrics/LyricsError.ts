/** Its message is written for the user. */
export class LyricsError extends Error {}
