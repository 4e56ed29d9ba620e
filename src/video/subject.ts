import { planShots } from './camera/planShots';
import { type FramedShot, frameShots } from './camera/views';
import { compose, type SceneOptions } from './composition';
import type { Analysis } from '../analysis/types';
import type { EyeSettings } from '../choreography/eyes';
import type { Score } from '../choreography/score';
import { scoreFor } from '../choreography/scoreFor';
import type { Span } from '../lib/spans';
import { timedLines } from '../lyrics/timedLines';
import type { Direction } from '../show/direction';
import { type Cast, castOf } from '../show/newShow';
import type { PorchPumpkins } from '../show/porch';
import type { VideoStyle } from '../show/render';

/** Who performs what. A video and its preview are both made from this, so they match. */
export interface Subject {
  show: Cast;
  analysis: Analysis;
  direction: Direction | undefined;
  porchPumpkins: PorchPumpkins | null;
  eyes: EyeSettings;
}

/** How the pumpkins and the camera move through a part of the song. */
export interface Motion {
  range: Span;
  score: Score;
  shots: FramedShot[];
}

export function sceneOf(subject: Subject, style: Omit<VideoStyle, 'camera'>): SceneOptions {
  const { show, porchPumpkins, direction, analysis } = subject;
  const { look, aspect, title, names, captions } = style;
  const isForProjector = look === 'projector' && aspect === 'landscape';
  const porch = isForProjector || !show.ownFaces ? porchPumpkins : null;
  const { pumpkins, pumpkinCount } = porch ? castOf(porch) : show;
  const lines = captions && direction?.lyrics ? timedLines(direction.lyrics, analysis) : [];
  return {
    look,
    aspect,
    title,
    names,
    pumpkins: pumpkins.slice(0, pumpkinCount),
    aligned: porch?.layout ?? null,
    // A phone counts each caption as megabytes, and a film's subtitles run to thousands.
    lines: lines.filter(({ startMs }) => startMs < analysis.durationMs),
  };
}

export function motionOf(
  { show, analysis, direction, eyes }: Subject,
  scene: SceneOptions,
  { camera, startMs, endMs, isInNight }: Span & { camera: boolean; isInNight?: boolean },
): Motion {
  const range = { startMs, endMs };
  const faces = scene.pumpkins.map(({ face }) => face);
  const cast = { ...show, pumpkinCount: Math.min(show.pumpkinCount, faces.length) };
  const isScenic = scene.look !== 'projector';
  const { cues, score } = scoreFor({
    show: cast,
    analysis,
    direction,
    eyes,
    faces,
    range,
    // A chat shows a video's first frame. In a night, each song wakes them from the pause before.
    startsAwake: isScenic && !isInNight,
    stopsAtEnd: !isInNight,
    hasBodies: isScenic,
  });
  if (!camera || !isScenic) return { range, score, shots: [] };

  const { size, setting, closeUpBand } = compose(scene);
  const shots = planShots({ cues, beatsMs: analysis.beatsMs, range, pumpkinCount: faces.length });
  return { range, score, shots: frameShots(shots, size, setting.seats, closeUpBand) };
}
