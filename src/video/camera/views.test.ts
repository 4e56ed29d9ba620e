import { frameShots, viewAt } from './views';
import { DEFAULT_PUMPKINS } from '../../show/characters';
import { ASPECTS, plainStyle } from '../../show/render';
import { compose } from '../composition';

/** A close-up of each of six pumpkins in turn, a second apart. */
function closeUps(aspect) {
  const options = { ...plainStyle('porch', aspect), pumpkins: DEFAULT_PUMPKINS, lines: [] };
  const { size, setting, closeUpBand } = compose(options);
  const shots = setting.seats.map((_, index) => ({
    atMs: 1000 * (index + 1),
    glideMs: 500,
    on: [index + 1],
    closeness: 1,
  }));
  return { size, seats: setting.seats, shots: frameShots(shots, size, setting.seats, closeUpBand) };
}

test.each(ASPECTS)('no %s close-up looks past the edge of the scene', (aspect) => {
  const { size, shots } = closeUps(aspect);

  const margins = shots.flatMap(({ view: { left, top, share } }) => [
    left,
    top,
    (1 - share) * size.width - left,
    (1 - share) * size.height - top,
  ]);

  expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
});

test.each(ASPECTS)("a %s close-up's pumpkin fills over half of the shorter side", (aspect) => {
  const { seats, shots } = closeUps(aspect);

  expect(seats[0].width / shots[0].view.share).toBeGreaterThan(1080 / 2);
});

test('halfway through a glide the camera is halfway there', () => {
  expect(viewAt(closeUps('square').shots, 750).closeness).toBe(0.5);
});
