import { z } from 'zod';

import { playlistRecord } from './playlist';

export const PLACES = ['porch', 'graveyard', 'patch'] as const;
export type Place = (typeof PLACES)[number];

export const LOOKS = [...PLACES, 'photo', 'projector'] as const;
export type Look = (typeof LOOKS)[number];

export const ASPECTS = ['landscape', 'portrait', 'square'] as const;
export type Aspect = (typeof ASPECTS)[number];

/** The picture's shorter side, in pixels. */
export const RESOLUTIONS = [720, 1080] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

export const MAX_TITLE_LENGTH = 300;
export const MAX_PUMPKIN_NAME_LENGTH = 24;

const FAILURES = ['interrupted', 'noSpace', 'songMissing', 'badPicture', 'other'] as const;
export type RenderFailure = (typeof FAILURES)[number];

const videoStyleRecord = z.object({
  look: z.enum(LOOKS),
  aspect: z.enum(ASPECTS),
  camera: z.boolean().default(false),
  title: z.string().default(''),
  /** In the pumpkins' order. One with no name has an empty one. */
  names: z.array(z.string()).default([]),
  captions: z.boolean().default(false),
});
export type VideoStyle = z.infer<typeof videoStyleRecord>;

/** With no camera and no words. */
export const plainStyle = (look: Look, aspect: Aspect) => videoStyleRecord.parse({ look, aspect });

/** What the user last chose for a show's videos. Its id is the show's. */
export const videoChoicesRecord = videoStyleRecord.extend({
  id: z.string(),
  /** As wanted. The free version makes less. */
  resolution: z.literal(RESOLUTIONS),
  /** Null leaves it to the app to find the best part. */
  range: z.object({ startMs: z.number(), endMs: z.number() }).nullable(),
  /** Null until the show has a photo. */
  photoPickedAt: z.number().nullable(),
});
export type VideoChoices = z.infer<typeof videoChoicesRecord>;

export const DEFAULT_VIDEO_CHOICES: Omit<VideoChoices, 'id'> = {
  ...plainStyle('porch', 'landscape'),
  camera: true,
  captions: true,
  resolution: 1080,
  range: null,
  photoPickedAt: null,
};

/** A video, made or being made. A canceled one keeps no record. */
export const renderRecord = videoStyleRecord.extend({
  id: z.string(),
  /** A video is of a show, or else of the night, with the playlist as it was then. */
  showId: z.string().nullable(),
  playlist: playlistRecord.optional(),
  /** How long the faces wait for the speaker that will play the video. */
  delayMs: z.number().optional(),
  /** After the show. In format 1 a video's file was named by its id. */
  fileName: z.string().optional(),
  resolution: z.literal(RESOLUTIONS),
  startMs: z.number(),
  endMs: z.number(),
  watermark: z.boolean(),
  state: z.enum(['queued', 'rendering', 'done', 'failed']),
  failure: z.enum(FAILURES).nullable(),
  /** How far it had come when a launch last found it unfinished. */
  clipsAtLaunch: z.number().default(0),
  createdAt: z.number(),
});
export type RenderJob = z.infer<typeof renderRecord>;
