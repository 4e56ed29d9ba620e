import { runChecks } from './runChecks';
import { writeWhole } from '../../src/lib/writeWhole';
import { createTestServices } from '../../test/support/services';
import { filesContract } from '../contracts/files';

test('a failed check is reported with its error, and the next still runs', async () => {
  const results = [];
  const checks = [
    { name: 'first', run: () => Promise.reject(new Error('No speaker')) },
    { name: 'second', run: async () => '60 frames a second' },
  ];

  await runChecks(createTestServices(), checks, (result) => results.push(result));

  expect(results).toMatchObject([
    { name: 'first', passed: false, detail: 'Error: No speaker' },
    { name: 'second', passed: true, detail: '60 frames a second' },
  ]);
});

test("checking the files leaves the user's own, and no others", async () => {
  const services = createTestServices();
  await writeWhole(services.files, 'songs/a/source', (writer) => writer.append(Uint8Array.of(1)));
  const checks = Object.values(filesContract).map((check) => ({ run: () => check(services) }));

  await runChecks(services, checks, () => {});

  expect(await services.files.list('')).toEqual(['songs/a/source']);
});
