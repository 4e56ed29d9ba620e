// Is sent a film once, and then answers each frame's number with that frame, as a JPEG.
import { oneAtATime } from '../../src/lib/oneAtATime';
import type { Size } from '../../src/stage/layout';
import type { Film } from '../../src/video/film';
import { type FrameDrawer, openFrameDrawer } from '../../src/video/frameDrawer';
import { nativeJpeg } from '../node/nativeJpeg';
import { premultiplySurfaces } from '../node/premultiplySurfaces';
import { loadSkia } from '../node/skia';

export type Message = { film: Film; size: Size } | number;

const loading = loadSkia().then((skia) => {
  premultiplySurfaces(CanvasKit);
  return skia;
});
let drawer: FrameDrawer | undefined;

async function answer(message: Message) {
  const skia = await loading;
  if (typeof message === 'number') process.send?.(await drawer?.draw(message));
  else drawer = openFrameDrawer(skia, message.film, message.size, nativeJpeg);
}

const inTurn = oneAtATime();
process.on('message', (message: Message) => void inTurn(() => answer(message)));
