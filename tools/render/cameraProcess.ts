// One of the crew's processes. It answers each message with that frame, as a JPEG.
import { type Camera, openCamera } from '../../src/video/camera';
import { premultiplySurfaces } from '../node/premultiplySurfaces';
import { loadSkia } from '../node/skia';
import type { Shot } from './crew';

const loading = loadSkia().then((skia) => {
  premultiplySurfaces(CanvasKit);
  return skia;
});
let camera: Camera | undefined;

async function film({ subject, size, tMs }: Shot) {
  camera ??= openCamera(await loading, subject, size);
  process.send?.(camera.frameAt(tMs));
}

process.on('message', (shot: Shot) => void film(shot));
