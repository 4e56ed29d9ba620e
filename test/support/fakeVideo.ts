import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { createElement } from 'react';

import { createNodeEncoder } from '../../tools/node/encoder';

/** The phone's encoder over ffmpeg, and a player that only says which file it was given. */
export function createFakeVideo(root) {
  return {
    root,
    skia: JsiSkApi(globalThis.CanvasKit),
    encoder: createNodeEncoder(root),
    pickPhoto: jest.fn(async () => null),
    Player: ({ path }) =>
      createElement('View', { testID: 'video-player', file: `${root}/${path}` }),
  };
}
