import { shapeMouth } from './shapeMouth';
import { VISEMES } from '../analysis/types';
import { NEUTRAL } from '../choreography/expression';
import { easeMouth, mouthOf } from '../choreography/mouth';
import { MOUTH_STYLES } from './styles/mouths';
import { NOSE_STYLES } from './styles/noses';

const LOUDEST = VISEMES.map((viseme) => mouthOf(viseme, 1));
const QUIETEST = VISEMES.map((viseme) => mouthOf(viseme, 0));
const MORPHS = LOUDEST.flatMap((from, index) =>
  QUIETEST.slice(index).map((to) => easeMouth(from, to, 20)),
);

const FEELINGS = [NEUTRAL, { ...NEUTRAL, smile: 1, smirk: 1 }, { ...NEUTRAL, smile: -1 }];

const sideOf = (a, b, point) => (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);
const straddles = ([a, b], [c, d]) => sideOf(a, b, c) * sideOf(a, b, d) < 0;

function crossesItself(outline) {
  const edges = outline.map((point, index) => [outline.at(index - 1), point]);
  return edges.some((a, index) =>
    edges.slice(index + 1).some((b) => straddles(a, b) && straddles(b, a)),
  );
}

describe.each(Object.entries(MOUTH_STYLES))('the %s mouth', (_, style) => {
  const outlines = [...LOUDEST, ...QUIETEST, ...MORPHS].map(
    (mouth, index) => shapeMouth(style, mouth, FEELINGS[index % FEELINGS.length]).outline,
  );

  test('stays one unbroken cut, teeth and all, as it morphs', () => {
    expect(outlines.filter(crossesItself)).toHaveLength(0);
  });

  test('never reaches a nose', () => {
    const noseTip = Math.max(
      ...Object.values(NOSE_STYLES).flatMap((nose) => nose.outlines.flat().map(({ y }) => y)),
    );
    expect(outlines.flat().filter(({ x, y }) => Math.abs(x) < 30 && y <= noseTip)).toEqual([]);
  });
});
