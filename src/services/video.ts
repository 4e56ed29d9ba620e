import type { Skia } from '@shopify/react-native-skia';
import type { ComponentType } from 'react';

export const FRAMES_PER_SECOND = 30;

export interface PictureFormat {
  width: number;
  height: number;
  bitsPerSecond: number;
}

/** A few seconds of encoded picture, without sound. */
export interface Clip {
  path: string;
  frameCount: number;
}

export type AddFrame = (jpeg: Uint8Array) => Promise<void>;

/** Takes one call at a time. A call can't be stopped, and one that fails leaves no file. */
export interface Encoder {
  /** Encodes the frames that `draw` adds. */
  encodeClip(
    path: string,
    format: PictureFormat,
    draw: (addFrame: AddFrame) => Promise<void>,
  ): Promise<void>;
  /** Decodes a clip's frame, or one within a tenth of a second of it, as a JPEG. */
  readFrame(clipPath: string, frame: number): Promise<Uint8Array>;
  /** Joins clips and their sound, which all lie in one folder, into an MP4. */
  join(clips: Clip[], wavPath: string, mp4Path: string): Promise<void>;
  /** Removes what a call was writing when the app was killed. */
  removeLeftovers(): Promise<void>;
}

export interface PlayerProps {
  path: string;
}

export interface Video {
  /** Draws the frames, off screen. */
  skia: typeof Skia;
  encoder: Encoder;
  /**
   * Lets the user choose a photo, and gives the path of an upright JPEG copy, which the caller
   * moves. Null if they back out.
   */
  pickPhoto(): Promise<string | null>;
  /** Plays a video in a loop, with the system's controls. It fills its parent. */
  Player: ComponentType<PlayerProps>;
}
