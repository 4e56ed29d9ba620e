import { join } from 'node:path';

import { porchAt } from './porch';
import { seedShow } from './seedShow';
import { createTestServices } from './services';
import { tempFolder } from './tempFolder';
import { until } from './until';
import { openApp } from '../../src/openApp';
import { plainStyle } from '../../src/show/render';
import { videoPath } from '../../src/video/videoFiles';

/** A porch of one small face in the top left quarter, which is quick to draw without a GPU. */
export const SMALL_FACE = porchAt([{ x: 480, y: 270, size: 120 }], { glow: 0 });

export const THREE_FRAMES = {
  ...plainStyle('projector', 'landscape'),
  resolution: 720,
  startMs: 1000,
  endMs: 1100,
};

/** The app without its screens, holding one show to render. */
export async function openRenderer(showOptions = {}) {
  const root = tempFolder();
  const services = createTestServices(root);
  const seeded = await seedShow(services, { porch: SMALL_FACE, ...showOptions });
  const app = await openApp(services);
  const start = (changes) =>
    app.renders.start({ ...THREE_FRAMES, showId: seeded.showId, ...changes });

  async function ended({ id }) {
    await until(() => expect(app.library.renders.get(id).state).toMatch(/done|failed/));
    const job = app.library.renders.get(id);
    return { job, file: join(root, videoPath(job)) };
  }

  const render = async (changes) => ended(await start(changes));
  return { ...seeded, app, services, start, ended, render };
}

/**
 * Holds the encoder at the end of its next clip, like a native call that can't be stopped.
 * Resolves, once it is held, with the two ways to let it go on.
 */
export function holdNextClip({ video: { encoder } }) {
  const { encodeClip } = encoder;
  return new Promise((onHeld) => {
    encoder.encodeClip = async (...clip) => {
      encoder.encodeClip = encodeClip;
      await encodeClip(...clip);
      await new Promise((release, fail) => onHeld({ release, fail }));
    };
  });
}
