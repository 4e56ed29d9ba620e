import memoizeOne from 'memoize-one';

import type { PlacedWord } from './placeWords';
import { PAUSE } from './sounds';
import {
  PHONE_FRAME_BYTES,
  PHONE_RATE_HZ,
  phoneFrameCount,
  PHONES,
  type PhoneTrack,
  singingLogOdds,
} from '../../analysis/phones';

/** A line's own words fit about 0.45, and any others about 0.15. */
export const LEAST_LINE_FIT = 0.17;

const CLEAREST_SHARE = 0.05;
const SAMPLED_FRAMES = 1500;
/** A phone whose byte is this high is absent, even in a song that never has it any clearer. */
const ABSENT_BYTE = 128;

/**
 * The share of these words' sounds that the model hears clearly where they were placed. It goes by
 * ranks within the song, so it means the same for a clear or a muddy voice, and for any model.
 */
export function fitOf(words: readonly PlacedWord[], track: PhoneTrack): number {
  const limits = clearBytes(track);
  const sounds = words.flatMap((word) => word.sounds).filter(({ sound }) => sound < PAUSE);
  const clear = sounds.filter(({ sound, startMs, endMs }) => {
    const middle = Math.floor((((startMs + endMs) / 2 - 1) * PHONE_RATE_HZ) / 1000);
    return (track[middle * PHONE_FRAME_BYTES + sound] ?? Infinity) <= (limits[sound] ?? 0);
  });
  return clear.length / Math.max(1, sounds.length);
}

/** For each phone, the highest byte among the twentieth of the singing that sounds most like it. */
const clearBytes = memoizeOne((track: PhoneTrack): number[] => {
  const frameCount = phoneFrameCount(track);
  const offsets: number[] = [];
  for (let frame = 0; frame < frameCount; frame += Math.ceil(frameCount / SAMPLED_FRAMES)) {
    if (singingLogOdds(track, frame) > 0) offsets.push(frame * PHONE_FRAME_BYTES);
  }
  return PHONES.map((_, phone) => {
    const bytes = new Uint8Array(offsets.map((offset) => track[offset + phone] ?? 0)).sort();
    return Math.min(ABSENT_BYTE - 1, bytes[Math.floor(CLEAREST_SHARE * bytes.length)] ?? 0);
  });
});
