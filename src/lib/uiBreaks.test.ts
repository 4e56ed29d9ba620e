import { forEachPaced } from './uiBreaks';

test('a timer gets its turn in the middle of slow work', async () => {
  const order = [];
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  setTimeout(() => order.push('timer'), 0);

  await forEachPaced([1, 2, 3], (item) => {
    order.push(item);
    nowMs += 10;
  });

  expect(order).toEqual([1, 2, 'timer', 3]);
});
