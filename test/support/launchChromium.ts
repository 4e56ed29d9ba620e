import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from 'playwright-core';

export function launchChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Put Chromium on the PATH, or set CHROMIUM_PATH');
  // Skia needs WebGL, which a machine without a GPU draws in software.
  return chromium.launch({ executablePath, args: ['--enable-unsafe-swiftshader'] });
}
