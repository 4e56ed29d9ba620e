import { SCENE_SIZES, seatPumpkins } from './seating';
import { ASPECTS } from '../../show/render';

const CASTS = ASPECTS.flatMap((aspect) => [1, 2, 3, 4, 5, 6].map((count) => [count, aspect]));

function seatsOf(scales, aspect) {
  const { height } = SCENE_SIZES[aspect];
  return seatPumpkins(aspect, scales, { top: 0.2 * height, bottom: 0.8 * height }).seats;
}

test.each(CASTS)('%i pumpkins all sit inside a %s picture', (count, aspect) => {
  const scene = SCENE_SIZES[aspect];

  const inside = seatsOf(Array(count).fill(1), aspect).filter(
    ({ x, y, width }) =>
      x > width / 2 && x < scene.width - width / 2 && y > width && y < scene.height,
  );

  expect(inside).toHaveLength(count);
});

test.each(CASTS)(
  '%i pumpkins in a %s picture keep clear of each other’s faces',
  (count, aspect) => {
    const seats = seatsOf(Array(count).fill(1), aspect);
    const crowds = (a, b) => a !== b && Math.hypot(a.x - b.x, a.y - b.y) < 0.9 * a.width;

    expect(seats.filter((seat) => seats.some((other) => crowds(seat, other)))).toEqual([]);
  },
);

test('a face that was scaled down gets a smaller pumpkin', () => {
  const [small, large] = seatsOf([0.5, 1], 'landscape');

  expect(small.width).toBeLessThan(large.width);
});
