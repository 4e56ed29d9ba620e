export interface ByteRange {
  offset: number;
  length: number;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  /** Replaces bytes already written, as when a header learns the file's size. */
  overwrite(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * App storage. Paths are relative, since iOS moves the storage on update.
 * The system may empty `cache/` whenever the app isn't running.
 */
export interface Files {
  /** Null if there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** The paths of all files under a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  /** The names of the files and folders directly in a folder. */
  namesIn(folder: string): Promise<string[]>;
  /** The result owns its whole buffer. A range past the end comes back short. */
  read(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Starts an empty file, and any folders above it. */
  create(path: string): Promise<FileWriter>;
  /** Makes any folders above `to`, and replaces a file that is there. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}
