import { FAULTS, flawsIn, relaunchesAfter } from '../../test/support/faults';
import { SMALL_FACE, THREE_FRAMES } from '../../test/support/rendering';
import { seedShow } from '../../test/support/seedShow';
import { until } from '../../test/support/until';

const prepare = (services) => seedShow(services, { durationMs: 2000, porch: SMALL_FACE });

async function render({ library, renders }, { showId }) {
  const { id } = await renders.start({ ...THREE_FRAMES, showId });
  return new Promise((onEnded) => {
    library.renders.subscribe(() => {
      const job = library.renders.get(id);
      if (job?.state === 'done' || job?.state === 'failed') onEnded(job);
    });
  });
}

async function renderAndDelete(app, seeded) {
  await app.renders.remove(await render(app, seeded));
}

test.each(FAULTS)(
  'a %s at any write of making or deleting a video leaves nothing half done',
  async (fault) => {
    const relaunches = await relaunchesAfter(fault, { prepare, act: renderAndDelete });

    for (const { app } of relaunches) {
      const states = () => app.library.renders.all().map(({ state }) => state);
      await until(() => expect([[], ['failed'], ['done']]).toContainEqual(states()));
      expect(await flawsIn(app)).toEqual([]);
    }
  },
);
