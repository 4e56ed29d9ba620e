import type { MouthFrames } from './notes';
import {
  momentsOf,
  planManners,
  planReactions,
  planSharedLooks,
  planWatching,
} from './planListening';
import { planAccents, planBreaths, planHeldNotes, planMoods } from './planSinging';
import { planFreezes, planStartles } from './planSurprises';
import type { Script } from './script';
import type { Act } from '../acts';

/** All that singers and listeners do during a song, but for dancing. */
export function planGestures(script: Script, frames: MouthFrames): Act[] {
  const moments = momentsOf(script);
  return [
    ...planBreaths(script),
    ...planMoods(script),
    ...planAccents(script, frames),
    ...planHeldNotes(script, frames),
    ...planWatching(script),
    ...planManners(script, moments),
    ...planSharedLooks(script, moments),
    ...planReactions(script, moments),
    ...planStartles(script, frames),
    ...planFreezes(script),
  ];
}
