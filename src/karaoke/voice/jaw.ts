import { clamp } from '../../lib/curves';

/** Under this nothing is a voice, however quiet the room. */
const QUIETEST_ROOM_DB = -72;

/** Any sound this far above the room opens the mouth. Less holds it open, or will do for a voice. */
const SOUND_ABOVE_ROOM_DB = 10;
const VOICE_ABOVE_ROOM_DB = 6;

/** Sound this far under the singer is breath or echo. */
const SINGERS_RANGE_DB = 36;

/** Until someone sings, a voice is expected this far above the room. */
const LEAST_SINGER_ABOVE_ROOM_DB = 15;

// Time constants. The room is learned only between notes, so a long one never becomes the room.
const ROOM_FALL_MS = 80;
const ROOM_RISE_MS = 1000;
const SINGER_RISE_MS = 60;
const SINGER_FALL_MS = 2500;

/** A mouth that is open at all is at least this open. */
const LEAST_OPENNESS = 0.05;

/** Turns loudness into openness, learning the room's noise and the singer's strength as it goes. */
export function createJaw() {
  let roomDb: number | undefined;
  let singerDb = -Infinity;
  let open = false;

  /** Returns the openness, from 0 to 1. `isVoice` may lag the sound. */
  return function follow(levelDb: number, elapsedMs: number, isVoice: boolean): number {
    // A muted microphone, as during a call, says nothing about the room.
    if (levelDb === -Infinity) return 0;
    const toward = (db: number, paceMs: number) =>
      db + (levelDb - db) * (1 - Math.exp(-elapsedMs / paceMs));

    roomDb ??= levelDb;
    if (levelDb < roomDb) roomDb = toward(roomDb, ROOM_FALL_MS);
    else if (!isVoice) roomDb = toward(roomDb, ROOM_RISE_MS);
    roomDb = Math.max(roomDb, QUIETEST_ROOM_DB);

    singerDb = Math.max(singerDb, roomDb + LEAST_SINGER_ABOVE_ROOM_DB);
    const aboveRoom =
      levelDb > roomDb + (open || isVoice ? VOICE_ABOVE_ROOM_DB : SOUND_ABOVE_ROOM_DB);
    if (aboveRoom)
      singerDb = toward(singerDb, levelDb > singerDb ? SINGER_RISE_MS : SINGER_FALL_MS);

    open = aboveRoom && levelDb > singerDb - SINGERS_RANGE_DB;
    return open ? clamp(10 ** ((levelDb - singerDb) / 20), LEAST_OPENNESS, 1) : 0;
  };
}
