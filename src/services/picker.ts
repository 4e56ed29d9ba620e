/** Where picked files wait for their caller. Emptied at launch. */
export const PICKED_FOLDER = 'cache/picked';

export type PickKind = 'song' | 'lyrics' | 'backing';

export interface PickedFile {
  /** The name the user knows it by. It is their text: never build a path from it. */
  name: string;
  /** A copy in `PICKED_FOLDER`, which the caller moves or removes. */
  path: string;
  sizeBytes: number;
}

export interface Picker {
  /** Null if the user backs out. */
  pick(kind: PickKind): Promise<PickedFile | null>;
}
