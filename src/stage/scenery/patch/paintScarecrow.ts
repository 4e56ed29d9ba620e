import { type Brush, downward } from '../brush';

export const SCARECROW_HEIGHT = 520;

const STRAW = '#C8923C';
const DARK = '#1A0C16';

const SHIRT =
  'M-26 -362 L-142 -358 L-150 -312 L-132 -320 L-122 -304 L-54 -312 L-62 -196 L-38 -210 L-22 -188 ' +
  'L0 -208 L22 -186 L38 -208 L62 -194 L54 -312 L122 -306 L132 -322 L150 -314 L142 -360 L26 -362Z';
const PLAID = [-120, -80, -40, 0, 40, 80, 120]
  .map((at) => `M${at} -370 V-180 M-150 ${at - 300} H150`)
  .join(' ');
/** From the right cuff and the hem. */
const STUFFING =
  'M138 -346 L182 -362 M138 -340 L190 -342 M138 -334 L184 -322 M138 -328 L172 -304 ' +
  'M8 -210 L12 -156 M24 -210 L36 -162 M42 -210 L58 -168';
const SCARF =
  'M-34 -372 Q0 -356 34 -372 L38 -354 Q20 -344 12 -346 L24 -304 L2 -314 L-2 -344 Q-24 -344 -38 -354Z';
const SMILE =
  'M-24 -392 Q0 -370 24 -392 M-17 -381 L-13 -391 M-5 -376 V-386 M6 -376 V-386 M17 -381 L13 -391';
const HAT =
  'M-86 -420 Q-64 -442 -40 -444 Q-30 -490 -4 -516 Q24 -526 52 -496 Q26 -502 22 -490 ' +
  'Q34 -468 40 -446 Q70 -446 88 -430 Q0 -438 -86 -420';
const CROW =
  'M-38 4 L-14 -22 Q-8 -38 6 -40 Q8 -56 22 -54 Q28 -53 30 -48 L44 -43 L30 -39 Q30 -14 10 -8 V2 H6 V-7 H0 V2 H-4 V-7Z';

/** A friendly scarecrow whose pole stands on the origin, with a crow that it doesn't scare. */
export function paintScarecrow(brush: Brush): void {
  brush.canvas.rotate(-3, 0, 0);
  brush.stroke('M0 0 V-360', 16, '#2A161C');
  for (const side of [1, -1]) brush.at([0, 0], [side, 1], () => brush.stroke(STUFFING, 5, STRAW));

  brush.fill(SHIRT, {
    from: [120, -370],
    to: [-60, -190],
    stops: { 0: '#54648E', 100: '#20223E' },
  });
  brush.within(SHIRT, () => brush.stroke(PLAID, 9, '#12102848'));
  brush.fill('M-44 -276 L-14 -280 L-11 -248 L-41 -244Z', '#96602C');
  brush.stroke('M-48 -262 H-38 M-17 -265 H-7 M-29 -283 V-273 M-26 -251 V-241', 2, DARK);

  brush.fill('M0 -450 a44 44 0 1 0 0.1 0', {
    center: [18, -412],
    radius: 66,
    stops: { 0: '#D0A068', 100: '#6A4234' },
  });
  brush.fill(SCARF, '#9A2E2C');
  for (const x of [-16, 16]) brush.oval([x, -414], [6.5, 7], DARK);
  brush.fill('M0 -410 L7 -397 H-7Z', '#B04A1E');
  brush.stroke(SMILE, 2.5, DARK);
  brush.fill(HAT, downward(-520, -420, { 0: '#4A2C34', 100: '#24121E' }));
  brush.stroke('M-35 -451 Q0 -458 35 -453', 10, '#A85A22');

  brush.at([98, -360], [1, 1], () => {
    brush.fill(CROW, '#0C0612');
    brush.oval([22, -47], [2.4, 2.4], '#FFD27A');
  });
}
