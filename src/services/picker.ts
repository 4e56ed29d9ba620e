/** Where picked files wait for their caller. Emptied at launch. */
export const PICKED_FOLDER = 'cache/picked';

/** Files offers sound, video and backups, and Photos only video. A backing may also be MIDI. */
export type SongSource = 'files' | 'oneFile' | 'photos' | 'backups' | 'backing';

export interface PickedFile {
  /** The name the user knows it by. It is their text: never build a path from it. */
  name: string;
  /** A copy in `PICKED_FOLDER`, which the caller moves or removes. */
  path: string;
  sizeBytes: number;
}

/** A picked or shared file that may still be in another app, or in the cloud. */
export interface IncomingFile {
  /** Empty where the system doesn't tell it. */
  name: string;
  /** In `PICKED_FOLDER`. The caller moves or removes it, even if it never asks for the copy. */
  path: string;
  sizeBytes: number | null;
  /** Resolves once the whole file is at `path`. It can't be stopped. */
  copy(): Promise<void>;
}

/** Streaming apps share a link, alone or inside a sentence. */
export type Shared = { kind: 'files'; files: IncomingFile[] } | { kind: 'text' };

/** The ways in which the user hands the app a file. None needs a permission. */
export interface Picker {
  /** Null if the user backs out. */
  pickLyrics(): Promise<PickedFile | null>;
  /** Empty if the user backs out. */
  pickSongs(source: SongSource): Promise<IncomingFile[]>;
  /** Reports other apps' Share and Open in, starting with any that launched this one. Call it once. */
  onShared(listener: (shared: Shared) => void): void;
}
