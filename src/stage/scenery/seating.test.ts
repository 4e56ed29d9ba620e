import { SCENE_SIZES, seatPumpkins } from './seating';
import { ASPECTS } from '../../show/render';

const CASTS = ASPECTS.flatMap((aspect) => [1, 2, 3, 4, 5, 6].map((count) => [count, aspect]));

const seatsOf = (count, aspect) => seatPumpkins(aspect, Array(count).fill(1)).seats;

test.each(CASTS)('%i pumpkins all sit inside a %s picture', (count, aspect) => {
  const scene = SCENE_SIZES[aspect];

  const inside = seatsOf(count, aspect).filter(
    ({ x, y, width }) =>
      x > width / 2 && x < scene.width - width / 2 && y > width && y < scene.height,
  );

  expect(inside).toHaveLength(count);
});

test.each(CASTS)(
  '%i pumpkins in a %s picture keep clear of each other’s faces',
  (count, aspect) => {
    const seats = seatsOf(count, aspect);
    const crowds = (a, b) => a !== b && Math.hypot(a.x - b.x, a.y - b.y) < 0.9 * a.width;

    expect(seats.filter((seat) => seats.some((other) => crowds(seat, other)))).toEqual([]);
  },
);

test('a face that was scaled down gets a smaller pumpkin', () => {
  const [small, large] = seatPumpkins('landscape', [0.5, 1]).seats;

  expect(small.width).toBeLessThan(large.width);
});
