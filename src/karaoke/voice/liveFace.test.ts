import { followVoice, liveMouthAt, RESTING_FACE } from './liveFace';
import { mouthOf } from '../../choreography/mouth';

const SILENCE = { viseme: 'rest', openness: 0, level: 0, turn: 0 };
const NOTE = { ...SILENCE, viseme: 'ah', openness: 0.8 };

test('the first frame after a note is heard shows its whole pose', () => {
  const face = followVoice(RESTING_FACE, NOTE, 1000);

  expect(liveMouthAt(face, 1000)).toEqual(mouthOf('ah', 0.8));
});

test('the mouth eases shut after a note', () => {
  const face = followVoice(followVoice(RESTING_FACE, NOTE, 1000), SILENCE, 2000);

  expect(liveMouthAt(face, 2040).openness).toBeCloseTo(0.4, 1);
});
