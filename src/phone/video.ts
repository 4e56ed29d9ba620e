import { Skia } from '@shopify/react-native-skia';
import { compress, listFiles, mixAudio } from 'react-native-video-trim';

import type { Video } from '../services/video';
import { createTrimEncoder } from '../video/encoder/trimEncoder';
import { fileAt, phoneFiles } from './files';
import { VideoPlayer } from './VideoPlayer';

export function createPhoneVideo(): Video {
  const uriOf = (path: string) => fileAt(path).uri;
  return {
    skia: Skia,
    encoder: createTrimEncoder({ compress, listFiles, mixAudio }, phoneFiles, uriOf),
    Player: VideoPlayer,
  };
}
