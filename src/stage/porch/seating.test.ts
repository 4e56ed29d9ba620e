import { SHAPES } from '../../library/records/render';
import { SCENE_SIZES, seatPumpkins } from './seating';

const CASTS = SHAPES.flatMap((shape) => [1, 2, 3, 4, 5, 6].map((count) => [count, shape]));

const seatsOf = (count, shape) => seatPumpkins(shape, Array(count).fill(1)).seats;

test.each(CASTS)('%i pumpkins all sit inside a %s picture', (count, shape) => {
  const scene = SCENE_SIZES[shape];

  const inside = seatsOf(count, shape).filter(
    ({ x, y, width }) =>
      x > width / 2 && x < scene.width - width / 2 && y > width && y < scene.height,
  );

  expect(inside).toHaveLength(count);
});

test.each(CASTS)('%i pumpkins in a %s picture keep clear of each other’s faces', (count, shape) => {
  const seats = seatsOf(count, shape);
  const crowds = (a, b) => a !== b && Math.hypot(a.x - b.x, a.y - b.y) < 0.9 * a.width;

  expect(seats.filter((seat) => seats.some((other) => crowds(seat, other)))).toEqual([]);
});

test('a face that was scaled down gets a smaller pumpkin', () => {
  const [small, large] = seatPumpkins('landscape', [0.5, 1]).seats;

  expect(small.width).toBeLessThan(large.width);
});
