import { inChunks } from './chunks';

async function chunksKept(totalSeconds, compute = async () => {}, signal = undefined) {
  const kept = [];
  await inChunks(totalSeconds, { signal }, compute, ({ startSecond, seconds }) => {
    kept.push([startSecond, startSecond + seconds]);
  });
  return kept;
}

const withMemoryFor = (mostSeconds) => async (chunk) => {
  if (chunk.seconds > mostSeconds) throw new Error('Failed to allocate memory for buffer');
};

test('chunks cover the song end to end', async () => {
  expect((await chunksKept(43)).join(' ')).toBe('0,20 20,40 40,43');
});

test('when memory runs short the same stretch is done in smaller chunks', async () => {
  expect((await chunksKept(9, withMemoryFor(5))).join(' ')).toBe('0,4 4,8 8,9');
});

test('it gives up when even one second does not fit in memory', async () => {
  await expect(chunksKept(9, withMemoryFor(0))).rejects.toThrow('allocate');
});

test('a failure that is not about memory is not retried', async () => {
  const compute = jest.fn().mockRejectedValue(new Error('The disk is gone'));
  await expect(chunksKept(9, compute)).rejects.toThrow('disk');
  expect(compute).toHaveBeenCalledTimes(1);
});

test('canceling stops after the chunk in hand', async () => {
  const controller = new AbortController();
  const compute = jest.fn(async () => controller.abort());
  await expect(chunksKept(60, compute, controller.signal)).rejects.toThrow('canceled');
  expect(compute).toHaveBeenCalledTimes(1);
});
