import type { SceneOptions } from './composition';
import type { SceneFiles } from './scene';
import type { SoundPart } from './soundtrack';
import { type Motion, motionOf, sceneOf, type Subject } from './subject';
import { directJoke, type JokeReader } from '../jokes/jokes';
import type { Step } from '../playback/night/plan';
import { SHORTEST_PAUSE_MS } from '../show/playlist';
import type { RenderJob, VideoStyle } from '../show/render';
import type { Show } from '../show/show';
import type { Wav } from '../sound/wav';
import { stagingOf } from '../stage/staging';

/** The picture of one step: its song or joke, and the pause after it. */
export interface Segment {
  scene: SceneOptions;
  motion: Motion;
  lengthMs: number;
  /** How much of the pause the faces stay lit for. */
  litPauseMs: number;
}

/** All that a video's frames are drawn from, as plain data. */
export interface Film {
  segments: Segment[];
  files: SceneFiles;
  /** How far the picture is behind the sound. */
  delayMs: number;
  watermark: boolean;
}

export interface StepSources extends Pick<Subject, 'porchPumpkins' | 'eyes'> {
  openSong(show: Show): Promise<Pick<Subject, 'analysis' | 'direction'> & { sound: Wav }>;
  jokes: JokeReader;
}

/** Reads and casts each step, for its picture and its sound. */
export async function openSteps(
  steps: Step[],
  style: VideoStyle & Pick<RenderJob, 'playlist'>,
  { openSong, jokes, porchPumpkins, eyes }: StepSources,
) {
  async function openJoke(show: Show, index: number) {
    const joke = await jokes.open(index);
    const pumpkinCount = stagingOf(show, porchPumpkins).faces.length;
    const cast = { ...show, pumpkinCount, shareMode: 'turns' } as const;
    return { ...joke, show: cast, direction: directJoke(joke, pumpkinCount) };
  }

  const goesDark = style.playlist?.betweenSongs === 'dark';
  const segments: Segment[] = [];
  const sounds: SoundPart[] = [];
  for (const step of steps) {
    const { show, startMs, endMs, pauseMs } = step;
    const opened = await (step.kind === 'joke' ? openJoke(show, step.joke) : openSong(show));
    const subject = { show, porchPumpkins, eyes, ...opened };
    const scene = sceneOf(subject, style);
    segments.push({
      scene,
      motion: motionOf(subject, scene, {
        camera: style.camera,
        startMs,
        endMs,
        isInNight: pauseMs > 0,
      }),
      lengthMs: endMs - startMs + pauseMs,
      litPauseMs: goesDark ? SHORTEST_PAUSE_MS : pauseMs,
    });
    sounds.push({ ...step, sound: opened.sound });
  }
  return { segments, sounds };
}

/**
 * What is shown `videoMs` into a film: a segment, and the time in its song. What a delay pushes off
 * one end comes in at the other, so a night still loops.
 */
export function momentAt(
  { segments, delayMs }: Pick<Film, 'segments' | 'delayMs'>,
  videoMs: number,
) {
  const filmMs = segments.reduce((sumMs, { lengthMs }) => sumMs + lengthMs, 0);
  let intoMs = (videoMs - delayMs + filmMs) % filmMs;
  for (const segment of segments) {
    if (intoMs < segment.lengthMs) return { segment, tMs: segment.motion.range.startMs + intoMs };
    intoMs -= segment.lengthMs;
  }
  throw new RangeError(`The film has no picture at ${videoMs} ms`);
}
