/**
 * The sounds that the mouth model tells apart, in its order: silence, then lowercase ARPAbet
 * (`zh` counts as `sh`). `a e i o u` are the pure vowels of Spanish, Japanese and the like.
 */
// prettier-ignore
export const PHONES = [
  'sil', 'aa', 'ae', 'ah', 'ao', 'aw', 'ay', 'eh', 'er', 'ey', 'ih', 'iy', 'ow', 'oy', 'uh', 'uw',
  'a', 'e', 'i', 'o', 'u', 'b', 'ch', 'd', 'dh', 'f', 'g', 'hh', 'jh', 'k', 'l', 'm', 'n', 'ng',
  'p', 'r', 's', 'sh', 't', 'th', 'v', 'w', 'y', 'z',
] as const;
export type Phone = (typeof PHONES)[number];

/** Frame `i` covers the 20 ms from `i / PHONE_RATE_HZ` s. */
export const PHONE_RATE_HZ = 50;
export const PHONE_FRAME_BYTES = PHONES.length + 1;

/**
 * A row of bytes for each frame, up to the song's next whole second: each phone's log-probability
 * times `-STEPS_PER_NAT`, and then the odds of singing.
 */
export type PhoneTrack = Uint8Array;

export const STEPS_PER_NAT = 16;
const EVEN_ODDS_BYTE = 128;
export const UNSUNG_ODDS = -4;

/** About what the mouth model gives where nobody sings. */
const UNSUNG_FRAME = Uint8Array.of(
  ...PHONES.map((phone) => (phone === 'sil' ? 0 : 7 * STEPS_PER_NAT)),
  EVEN_ODDS_BYTE + UNSUNG_ODDS * STEPS_PER_NAT,
);

export function createUnsungTrack(frameCount: number): PhoneTrack {
  const track = new Uint8Array(frameCount * PHONE_FRAME_BYTES);
  for (let at = 0; at < track.length; at += PHONE_FRAME_BYTES) track.set(UNSUNG_FRAME, at);
  return track;
}

export function phoneFrameCount(track: PhoneTrack): number {
  return track.length / PHONE_FRAME_BYTES;
}

/** The natural log of the chance that the frame holds `PHONES[phone]`, from -16 to 0. */
export function phoneLogChance(track: PhoneTrack, frame: number, phone: number): number {
  return -(track[frame * PHONE_FRAME_BYTES + phone] ?? 255) / STEPS_PER_NAT;
}

/** The log-odds that anybody sings in the frame, from -8 to 8. */
export function singingLogOdds(track: PhoneTrack, frame: number): number {
  return ((track[frame * PHONE_FRAME_BYTES + PHONES.length] ?? 0) - EVEN_ODDS_BYTE) / STEPS_PER_NAT;
}
