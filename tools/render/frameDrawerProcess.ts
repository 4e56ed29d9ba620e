// One of the crew's processes. It answers each message with that frame, as a JPEG.
import type { Shot } from './parallelFrameDrawer';
import { type FrameDrawer, openFrameDrawer } from '../../src/video/frameDrawer';
import { premultiplySurfaces } from '../node/premultiplySurfaces';
import { loadSkia } from '../node/skia';

const loading = loadSkia().then((skia) => {
  premultiplySurfaces(CanvasKit);
  return skia;
});
let drawer: FrameDrawer | undefined;

async function film({ subject, size, tMs }: Shot) {
  drawer ??= openFrameDrawer(await loading, subject, size);
  process.send?.(drawer.frameAt(tMs));
}

process.on('message', (shot: Shot) => void film(shot));
