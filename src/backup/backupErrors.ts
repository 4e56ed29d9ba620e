import { formatBytes } from '../lib/formatBytes';
import { describeImportError } from '../songs/songErrors';

/** Unpacked. Each limit holds thousands of songs. */
export const MAX_BACKUP_BYTES = 30_000_000_000;
export const MAX_ENTRIES = 20_000;

const MESSAGES = {
  damaged: 'This file is damaged or cut short. Download it again, or ask for it to be sent again.',
  notOurs:
    "This zip isn't a backup or a show from this app. If it holds songs, unpack it and pick those.",
  several: 'This zip holds more than one backup or show. Open each by itself.',
  newer: 'This file was made by a newer version of the app. Update the app to open it.',
  tooLarge: `This is more than a backup can hold: ${formatBytes(MAX_BACKUP_BYTES)}, in ${MAX_ENTRIES} files.`,
  unsafe: "This file names places outside its own folder, so it isn't safe to open.",
  password: 'This zip has a password. Open the file as the app made it, or zip it without one.',
  compression:
    "This zip is compressed in a way that the app can't read. Open the file as the app made it.",
  songMissing: "This show's song file is missing. Relink it first.",
};

/** A backup that can't be opened or made. Its message is written for the user. */
export class BackupError extends Error {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[reason], options);
  }
}

export function describeBackupError(error: unknown): string {
  return error instanceof BackupError ? error.message : describeImportError(error);
}
