// Draws the app's icons and the manual's pictures with the app's own drawing code.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { analyzeFile } from './node/analyzeFile';
import { assetPath, nodeAssets } from './node/assets';
import { loadSkia } from './node/skia';
import { adaptiveIcon, icon, splash } from './pictures/appIcons';
import { contactSheet } from './pictures/contactSheet';
import { hero } from './pictures/hero';
import { moveSheet } from './pictures/moveSheet';
import { writeMovingPicture } from './pictures/movingPicture';
import { JPEG, PNG } from '../src/stage/skia';
import { snapshot } from '../src/stage/snapshot';

const ROOT = join(__dirname, '..');
const CAPTION_SIZE = 19;
const MOVING_PICTURE = 'docs/images/show.webp';

async function main() {
  const skia = await loadSkia();
  const fontFile = skia.Data.fromBytes(await nodeAssets.read('headingFont'));
  const font = skia.Font(
    skia.Typeface.MakeFreeTypeFaceFromData(fontFile) ?? undefined,
    CAPTION_SIZE,
  );

  const pictures = {
    'assets/images/icon.png': icon,
    'assets/images/adaptive-icon.png': adaptiveIcon,
    'assets/images/splash.png': splash,
    'src/screens/library/pictures/porch-landscape.jpg': hero('landscape', 1200),
    'src/screens/library/pictures/porch-square.jpg': hero('square', 1200),
    'docs/images/contact-sheet.jpg': contactSheet,
    'docs/images/moves.jpg': moveSheet,
  };
  for (const [path, picture] of Object.entries(pictures)) {
    const format = path.endsWith('.jpg') ? JPEG : PNG;
    const encoded = snapshot(skia, picture, format, (canvas) => {
      if (format === JPEG) canvas.clear(skia.Color('black'));
      picture.draw({ skia, canvas, font });
    });
    await writeFile(join(ROOT, path), encoded, 'base64');
    console.log(path);
  }

  const { analysis } = await analyzeFile(assetPath('demoSong'));
  await writeMovingPicture(skia, analysis, join(ROOT, MOVING_PICTURE));
  console.log(MOVING_PICTURE);
}

void main();
