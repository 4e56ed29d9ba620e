import { requestFor, suggestedRange } from './choices';
import { brightestIn } from '../../test/support/probeVideo';
import { openRenderer } from '../../test/support/rendering';
import { plainJpeg } from '../../test/support/tinyFrames';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';
import { writeWhole } from '../lib/writeWhole';
import { openApp } from '../openApp';
import { DEFAULT_VIDEO_CHOICES } from '../show/render';
import { photoPath } from '../storage/paths';
import { videoLimits } from '../unlock/limits';

const FREE = videoLimits(false);

test('0:40 to the end of an 85.4-second song fits a free video', () => {
  const request = requestFor(DEFAULT_VIDEO_CHOICES, { startMs: 40_000, endMs: 85_400 }, FREE);

  expect(request).toMatchObject({ startMs: 40_000, endMs: 85_000 });
});

test('the projector look has no camera and no words', () => {
  const choices = { ...DEFAULT_VIDEO_CHOICES, look: 'projector', title: 'Boo', names: ['Pip'] };

  expect(requestFor(choices, { startMs: 0, endMs: 1000 }, FREE)).toMatchObject({
    camera: false,
    title: '',
    names: [],
    captions: false,
  });
});

test("a new video starts on the show's own start and end, if they fit", () => {
  const analysis = madeUpAnalysis(180_000);
  const range = { startMs: 90_000, endMs: 120_000 };

  expect(suggestedRange({ range }, analysis, analysis.phrases, FREE.maxDurationMs)).toEqual(range);
});

test("a new video stays within a show's start and end that are too far apart", () => {
  const range = { startMs: 90_000, endMs: 170_000 };

  const suggested = suggestedRange({ range }, madeUpAnalysis(180_000, []), [], FREE.maxDurationMs);

  expect(suggested).toEqual({ startMs: 90_000, endMs: 135_000 });
});

describe('a picked photo', () => {
  async function pickWhitePhoto() {
    const renderer = await openRenderer();
    const { app, services, showId } = renderer;
    await writeWhole(services.files, 'picked.jpg', (file) => file.append(plainJpeg('white')));
    services.video.pickPhoto.mockResolvedValue('picked.jpg');
    await app.videoChoices.pickPhoto(showId);
    return renderer;
  }

  test('is behind the pumpkins', async () => {
    const { file } = await (await pickWhitePhoto()).render({ look: 'photo' });

    expect(brightestIn(file, { x: 0, y: 0.2, width: 0.1, height: 0.1 })).toBeGreaterThan(240);
  });

  test('is still there at the next launch', async () => {
    const { services, showId } = await pickWhitePhoto();

    await openApp(services);

    expect(await services.files.list('videos')).toEqual([photoPath(showId)]);
  });

  test('goes with its show', async () => {
    const { app, services, show } = await pickWhitePhoto();

    await app.shows.remove(show);

    expect(await services.files.list('')).toEqual([]);
  });
});
