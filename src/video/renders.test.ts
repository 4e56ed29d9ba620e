import { basename } from 'node:path';

import { flawsIn } from '../../test/support/faults';
import { brightestIn, hasWatermark, probeVideo } from '../../test/support/probeVideo';
import { holdNextClip, openRenderer } from '../../test/support/rendering';
import { until } from '../../test/support/until';
import { openApp } from '../openApp';
import { videoPath } from './videoFiles';

const expectNoFlaws = (app) => until(async () => expect(await flawsIn(app)).toEqual([]));

/** A job that is stuck in the encoder. */
async function startHeldJob() {
  const renderer = await openRenderer();
  const held = holdNextClip(renderer.services);
  const { id } = await renderer.start();
  return { ...renderer, encoder: await held, job: renderer.app.library.renders.get(id) };
}

describe('a video', () => {
  test('is H.264 at 30 frames a second, with AAC sound', async () => {
    const { render } = await openRenderer();

    const { file } = await render();

    expect(probeVideo(file)).toMatchObject({
      picture: { codec_name: 'h264', pix_fmt: 'yuv420p', r_frame_rate: '30/1', nb_frames: '3' },
      sound: { codec_name: 'aac' },
    });
  });

  test.each([
    ['landscape', 1280, 720],
    ['portrait', 720, 1280],
    ['square', 720, 720],
  ])('in %s is %i by %i', async (aspect, width, height) => {
    const { render } = await openRenderer();

    const { file } = await render({ aspect });

    expect(probeVideo(file).picture).toMatchObject({ width, height });
  });

  test('for a projector lights only where the porch layout puts the faces', async () => {
    const { render } = await openRenderer();

    const { file } = await render();

    expect(brightestIn(file, { x: 0.2, y: 0.2, width: 0.1, height: 0.1 })).toBeGreaterThan(64);
    expect(brightestIn(file, { x: 0.4, y: 0, width: 0.6, height: 0.8 })).toBe(0);
  });

  test('of the porch has scenery around the pumpkins', async () => {
    const { render } = await openRenderer();

    const { file } = await render({ look: 'porch' });

    expect(brightestIn(file, { x: 0.7, y: 0.1, width: 0.2, height: 0.2 })).toBeGreaterThan(128);
  });

  test('of a place has its pumpkin lit in the first frame, which a chat shows', async () => {
    const { render } = await openRenderer();

    const { file } = await render({ look: 'patch', startMs: 0, endMs: 30 });

    expect(brightestIn(file, { x: 0.42, y: 0.5, width: 0.16, height: 0.25 })).toBeGreaterThan(200);
  });

  test('is named after its show', async () => {
    const { render } = await openRenderer({ name: '../Boo: the show?' });

    const { file } = await render();

    expect(basename(file)).toBe('Boo the show.mp4');
  });

  test('that format 1 named by its id is named after its show at launch', async () => {
    const { app, services, render } = await openRenderer({ name: 'Boo' });
    const { job } = await render();
    const old = { ...job, fileName: undefined };
    await services.files.move(videoPath(job), videoPath(old));
    app.library.renders.put(old);
    await app.library.saved();

    const { library } = await openApp(services);

    expect(library.renders.get(job.id).fileName).toBe('Boo.mp4');
    expect(await services.files.list('videos')).toEqual([videoPath(job)]);
  });

  test('leaves no temporary file', async () => {
    const { app, render } = await openRenderer();

    await render();

    expect(await flawsIn(app)).toEqual([]);
  });

  test('that is deleted leaves neither its file nor its record', async () => {
    const { app, services, render } = await openRenderer();
    const { job } = await render();

    await app.renders.remove(job);

    expect(await services.files.list('videos')).toEqual([]);
    expect(app.library.renders.all()).toEqual([]);
  });

  test('whose file has gone is forgotten at the next launch', async () => {
    const { services, render } = await openRenderer();
    await services.files.remove(videoPath((await render()).job));

    const { library } = await openApp(services);

    expect(library.renders.all()).toEqual([]);
  });
});

describe('before it starts, a job', () => {
  test('refuses a free video a millisecond over 45 seconds', async () => {
    const { app, start } = await openRenderer({ durationMs: 60_000 });

    const { refusal } = await start({ startMs: 0, endMs: 45_001 });

    expect(refusal.reason).toBe('tooLong');
    expect(app.library.renders.all()).toEqual([]);
  });

  test('holds a free video to 720p and a watermark, whatever was asked', async () => {
    const { render } = await openRenderer();

    const { file } = await render({ resolution: 1080, watermark: false });

    expect(probeVideo(file).picture.height).toBe(720);
    expect(hasWatermark(file)).toBe(true);
  });

  test('refuses a video that there is no room for, and says how much is missing', async () => {
    const { services, start } = await openRenderer();
    services.files.freeBytes = async () => 1_000_000;

    const { refusal } = await start();

    expect(refusal.message).toMatch(/needs 20 MB more free space/);
  });
});

describe('a running job', () => {
  test('keeps the screen awake until it ends', async () => {
    const { services, encoder, job, ended } = await startHeldJob();
    expect(services.system.awakeHolds).toBe(1);

    encoder.release();
    await ended(job);

    expect(services.system.awakeHolds).toBe(0);
  });

  test('makes a second job wait its turn', async () => {
    const { app, encoder, start, ended } = await startHeldJob();

    const second = await start();
    expect(app.library.renders.get(second.id).state).toBe('queued');
    encoder.release();

    expect((await ended(second)).job.state).toBe('done');
  });

  test('is canceled without waiting for the encoder, and leaves nothing', async () => {
    const { app, encoder, job } = await startHeldJob();

    await app.renders.remove(job);
    expect(app.library.renders.all()).toEqual([]);
    encoder.release();

    await expectNoFlaws(app);
  });

  test('leaves nothing when its show is deleted', async () => {
    const { app, services, show, encoder } = await startHeldJob();

    await app.shows.remove(show);
    encoder.release();
    await until(() => expect(services.system.awakeHolds).toBe(0));

    expect(await services.files.list('')).toEqual([]);
    expect(app.library.renders.all()).toEqual([]);
  });

  test('that loses its codec in the background is finished when the app comes back', async () => {
    const { services, encoder, job, ended } = await startHeldJob();

    services.system.setForeground(false);
    encoder.fail(new Error('The codec was taken away'));
    services.system.setForeground(true);

    expect(probeVideo((await ended(job)).file).picture.nb_frames).toBe('3');
  });

  test('that is killed after a clip is finished by the next launch', async () => {
    const { services, start } = await openRenderer();
    const { encoder } = services.video;
    const join = jest.spyOn(encoder, 'join').mockReturnValueOnce(new Promise(() => {}));
    const { id } = await start();
    await until(() => expect(join).toHaveBeenCalled());

    const { library } = await openApp(services);

    await until(() => expect(library.renders.get(id).state).toBe('done'));
  });

  test('that is killed with no clip to show for it waits to be retried', async () => {
    const { services, job } = await startHeldJob();

    const { library } = await openApp(services);

    expect(library.renders.get(job.id)).toMatchObject({ state: 'failed', failure: 'interrupted' });
  });
});

describe('a failed job', () => {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => void jest.restoreAllMocks());

  async function failJob(freeBytes = 1e9) {
    const held = await startHeldJob();
    held.services.files.freeBytes = async () => freeBytes;
    held.encoder.fail(new Error('Compression failed'));
    return { ...held, ...(await held.ended(held.job)) };
  }

  test('leaves no clips when its show is deleted', async () => {
    const { app, show } = await failJob();

    await app.shows.remove(show);

    await expectNoFlaws(app);
  });

  test('blames the disk if it has filled up', async () => {
    const { job } = await failJob(0);

    expect(job.failure).toBe('noSpace');
  });

  test('blames the song if its file is missing', async () => {
    const { services, song, render } = await openRenderer();
    await services.files.remove(song.localPath);

    expect((await render()).job.failure).toBe('songMissing');
  });

  test('retried after a purchase has no watermark', async () => {
    const { app, job, ended } = await failJob();
    app.library.entitlement.update({ fullUnlocked: true });

    const { file } = await ended(await app.renders.retry(job));

    expect(hasWatermark(file)).toBe(false);
  });
});
