import { chance } from '../../lib/curves';
import { type Brush, downward } from '../scenery/brush';

/** In a face's own units, around the face's center. */
export const PUMPKIN = {
  width: 266,
  bottom: 112,
  stemFootY: -97,
  rindBounds: { x: -136, y: -120, width: 272, height: 240 },
};

interface Rib {
  halfWidth: number;
  top: number;
  bottom: number;
}

/** From the far side to the near. Each has a twin on the left. */
const RIBS: Rib[] = [
  { halfWidth: 70, top: -117, bottom: 60 },
  { halfWidth: 133, top: -110, bottom: 100 },
  { halfWidth: 116, top: -108, bottom: 108 },
  { halfWidth: 83, top: -104, bottom: 113 },
];
const FRONT_RIB =
  'M0 -100 C24 -102 35 -56 35 4 C35 76 27 115 0 115 C-27 115 -35 76 -35 4 C-35 -56 -24 -102 0 -100';

/** Each is an outline, the ridges along it, its cut end, and how far they reach. */
const STEMS = [
  {
    outline:
      'M-27 -99 Q-11 -106 -10 -124 Q-8 -150 16 -162 L28 -148 Q11 -140 11 -122 Q12 -106 28 -99 Q17 -99 13 -94 Q5 -97 -1 -92 Q-7 -97 -15 -94 Q-18 -99 -27 -99',
    ridges: 'M-14 -96 Q-4 -108 -3 -124 Q-1 -146 19 -157 M11 -96 Q4 -108 4 -123 Q5 -142 24 -152',
    end: 'M16 -162 Q27 -160 28 -148 Q18 -151 16 -162',
    left: -28,
    top: -164,
  },
  {
    outline:
      'M-28 -99 Q-12 -106 -13 -122 Q-14 -134 -21 -143 L1 -151 Q10 -138 11 -122 Q12 -106 28 -99 Q17 -99 13 -94 Q5 -97 -1 -92 Q-7 -97 -15 -94 Q-18 -99 -28 -99',
    ridges: 'M-14 -96 Q-4 -108 -5 -122 Q-6 -134 -13 -145 M11 -96 Q3 -108 3 -122 Q2 -136 -5 -148',
    end: 'M-21 -143 Q-13 -154 1 -151 Q-8 -141 -21 -143',
    left: -29,
    top: -154,
  },
  {
    outline:
      'M-27 -99 Q-10 -106 -8 -122 Q-6 -146 -32 -142 L-34 -156 Q10 -166 12 -124 Q12 -106 28 -99 Q17 -99 13 -94 Q5 -97 -1 -92 Q-7 -97 -15 -94 Q-18 -99 -27 -99',
    ridges: 'M-14 -96 Q-2 -108 -2 -123 Q-2 -152 -32 -147 M11 -96 Q5 -108 5 -124 Q3 -158 -33 -152',
    end: 'M-32 -142 Q-39 -148 -34 -156 Q-28 -150 -32 -142',
    left: -38,
    top: -160,
  },
] as const;
const TENDRIL =
  'M10 -106 C28 -126 52 -108 56 -126 C58 -138 42 -138 44 -127 C46 -114 72 -116 76 -130 C78 -138 68 -140 68 -133';

const STEM_EDGES = { bottom: -90, right: 30, rightOfTendril: 80 };

const FRECKLES = 70;

/** From the stem, down the outer edge of a rib. A negative width gives the one on the left. */
function ribEdge({ halfWidth: x, top, bottom }: Rib): string {
  return (
    `M0 -98 Q${0.16 * x} ${top} ${0.4 * x} ${top} C${0.78 * x} ${top} ${x} -56 ${x} 2 ` +
    `C${x} 60 ${0.8 * x} ${bottom} ${0.45 * x} ${bottom} Q${0.2 * x} ${bottom} 0 ${bottom - 12}`
  );
}

const ribPair = (rib: Rib) => `${ribEdge(rib)} ${ribEdge({ ...rib, halfWidth: -rib.halfWidth })}`;

function paintRind(brush: Brush) {
  const ribs = [...RIBS.map(ribPair), FRONT_RIB];
  ribs.forEach((rib, index) => {
    const behind = ribs[index - 1];
    if (behind) brush.within(behind, () => brush.stroke(rib, 12, '#4A120499', 5));
    brush.fill(rib, downward(-115, 115, { 0: '#FF9C2C', 35: '#F2720E', 100: '#D04A06' }));
    brush.within(rib, () => brush.stroke(rib, 11, '#5E1A0590', 6));
  });
}

function paintFreckles(brush: Brush) {
  for (let freckle = 0; freckle < FRECKLES; freckle++) {
    const angle = 2 * Math.PI * chance(2, freckle);
    const reach = Math.sqrt(chance(12, freckle));
    const size = 0.4 + 0.7 * chance(22, freckle);
    const x = 120 * reach * Math.cos(angle);
    const y = 98 * reach * Math.sin(angle);
    brush.oval([x, y], [size, 1.8 * size], freckle % 2 ? '#FFD08A30' : '#4A120438');
  }
}

/** Paints an uncarved pumpkin by night, without its stem. */
export function paintPumpkin(brush: Brush): void {
  paintRind(brush);
  paintFreckles(brush);

  // The front is in shade, so that the face stands out, and the moon catches one shoulder.
  brush.glaze({
    center: [30, -80],
    radius: 235,
    stops: { 0: '#24060A00', 40: '#24060A30', 75: '#1C061090', 100: '#120514E8' },
  });
  brush.glaze({
    center: [0, -4],
    radius: 128,
    stops: { 0: '#3A080088', 55: '#3A080070', 100: '#3A080000' },
  });
  brush.glaze(downward(70, 116, { 0: '#12040A00', 100: '#12040A90' }));
  brush.glaze({ center: [-26, 44], radius: 196, stops: { 80: '#FFB86000', 100: '#FFD9A090' } });
  brush.oval([0, -99], [48, 15], { 0: '#2A0A04F0', 100: '#2A0A0400' });
}

const stemOf = (variety: number) => STEMS[variety % STEMS.length] ?? STEMS[0];
const hasTendril = (variety: number) => variety % 2 === 1;

export function stemBounds(variety: number) {
  const { left, top } = stemOf(variety);
  const right = hasTendril(variety) ? STEM_EDGES.rightOfTendril : STEM_EDGES.right;
  return { x: left, y: top, width: right - left, height: STEM_EDGES.bottom - top };
}

export function paintStem(brush: Brush, variety: number): void {
  const stem = stemOf(variety);
  if (hasTendril(variety)) brush.stroke(TENDRIL, 2.6, '#6F8038');
  brush.fill(stem.outline, {
    from: [-22, -110],
    to: [22, -128],
    stops: { 0: '#262812', 55: '#565A26', 100: '#949256' },
  });
  brush.stroke(stem.ridges, 1.8, '#1A1C0C99', 0.5);
  brush.fill(stem.end, '#B9A86E');
}
