import { bestPart } from './bestPart';
import type { RenderRequest } from './request';
import type { Analysis } from '../analysis/types';
import { lengthMs, type Span } from '../lib/spans';
import { excerptOf } from '../playback/excerpt';
import type { Services } from '../services';
import { DEFAULT_VIDEO_CHOICES, plainStyle, type VideoChoices } from '../show/render';
import type { Show } from '../show/show';
import type { Library } from '../storage/library';
import { photoPath } from '../storage/paths';
import type { VideoLimits } from '../unlock/limits';

/** Lengths are shown in whole seconds, so one that is over by less than this seems to fit. */
const UNSEEN_MS = 1000;

/** It has no words, since they would land on the porch. */
const PROJECTOR_STYLE = plainStyle('projector', 'landscape');

/** The part of a song that a new video starts on: the show's own if that fits, or else the best. */
export function suggestedRange(
  { range }: Pick<Show, 'range'>,
  analysis: Analysis,
  lines: readonly Span[],
  maxDurationMs: number,
): Span {
  const { startMs, endMs } = excerptOf(analysis.durationMs, range);
  if (range && endMs - startMs < maxDurationMs + UNSEEN_MS) return { startMs, endMs };
  return bestPart(analysis, lines, { startMs, endMs }, maxDurationMs);
}

/** The video that a show's choices ask for. */
export function requestFor(choices: VideoChoices, range: Span, limits: VideoLimits): RenderRequest {
  const { id, look, aspect, camera, title, names, captions, resolution } = choices;
  const overMs = lengthMs(range) - limits.maxDurationMs;
  return {
    ...(look === 'projector'
      ? { ...PROJECTOR_STYLE, aspect }
      : { look, aspect, camera, title, names, captions }),
    showId: id,
    resolution,
    startMs: range.startMs,
    endMs: overMs > 0 && overMs < UNSEEN_MS ? range.endMs - overMs : range.endMs,
  };
}

export function createVideoChoiceEdits(
  { files, video }: Pick<Services, 'files' | 'video'>,
  { shows, videoChoices }: Library,
) {
  function choose(id: string, changes: Partial<VideoChoices>) {
    if (!shows.has(id)) return;
    videoChoices.put({ ...(videoChoices.get(id) ?? DEFAULT_VIDEO_CHOICES), ...changes, id });
  }

  return {
    choose,

    /** Backing out of the picker changes nothing. */
    async pickPhoto(showId: string) {
      const picked = await video.pickPhoto();
      if (!picked) return;
      await files.move(picked, photoPath(showId));
      choose(showId, { look: 'photo', photoPickedAt: Date.now() });
    },
  };
}
