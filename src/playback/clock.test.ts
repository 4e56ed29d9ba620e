import { follow, positionAt, stoppedAt } from './clock';

const RUNNING = { positionMs: 1000, atMs: 0, running: true };

test('a running clock moves on between readings', () => {
  expect(positionAt(RUNNING, 30)).toBe(1030);
});

test('a stopped clock stays where it is', () => {
  expect(positionAt(stoppedAt(1000), 30)).toBe(1000);
});

test('an audio clock that moves in 23 ms steps is followed within 5 ms', () => {
  let reading = { positionMs: 0, atMs: 0, running: true };
  const errors = [];
  for (let nowMs = 50; nowMs < 10_000; nowMs += 50) {
    reading = follow(reading, Math.round(nowMs / 23) * 23, nowMs);
    errors.push(Math.abs(reading.positionMs - nowMs));
  }

  expect(Math.max(...errors)).toBeLessThan(5);
});

test('a real jump is followed at once', () => {
  expect(follow(RUNNING, 1050, 3_600_000).positionMs).toBe(1050);
});
