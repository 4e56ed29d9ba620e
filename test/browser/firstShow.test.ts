import { startPreview } from './preview';
import { launchChromium } from '../support/launchChromium';
import { TEST_SONG } from '../support/testSong';

// The first bundle and an analysis in WebAssembly are slow on two cores.
const SLOW_MS = 600_000;

let preview;
let browser;
let page;
const pageErrors = [];

const control = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last();

/** The screen's pixels, four bytes each. */
async function pixels() {
  const image = CanvasKit.MakeImageFromEncoded(await page.screenshot());
  const bytes = image.readPixels(0, 0, {
    ...image.getImageInfo(),
    colorSpace: CanvasKit.ColorSpace.SRGB,
  });
  image.delete();
  return bytes;
}

async function shareOfScreen(hasRed) {
  const reds = (await pixels()).filter((_, index) => index % 4 === 0);
  return reds.filter(hasRed).length / reds.length;
}

beforeAll(async () => {
  preview = await startPreview();
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(SLOW_MS / 2);
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await page.goto(preview.url);
}, SLOW_MS);

afterAll(async () => {
  await browser?.close();
  preview?.stop();
});

test(
  'a new user picks a song and projects six pumpkins singing it',
  async () => {
    await page.getByText('Make your first singing pumpkin show').waitFor();
    const chooser = page.waitForEvent('filechooser');
    await control('New Show').click();
    await (await chooser).setFiles(TEST_SONG.path);

    for (let count = 1; count < 6; count++) await control('Increase Pumpkins').click();
    await control('Together', 'radio').click();
    await control('Play').click();
    await page.getByText('Pumpkins 1, 2, 3, 4, 5, 6', { exact: true }).waitFor();

    await control('Projector').click();
    await page.setViewportSize({ width: 844, height: 390 });
    await control('Exit').waitFor();
    await control('Play').click();
    await control('Exit').waitFor({ state: 'hidden' });

    expect(await shareOfScreen((red) => red > 128)).toBeGreaterThan(0.01);
    expect(await shareOfScreen((red) => red === 0)).toBeGreaterThan(0.5);
    expect(pageErrors).toEqual([]);
  },
  SLOW_MS,
);
