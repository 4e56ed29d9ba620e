import { Skia } from '@shopify/react-native-skia';
import { compress, listFiles, mixAudio } from 'react-native-video-trim';

import { fileAt, phoneFiles } from './files';
import { VideoPlayer } from './VideoPlayer';
import type { Video } from '../services/video';
import { createTrimEncoder } from '../video/encoder/trimEncoder';

export function createPhoneVideo(): Video {
  const uriOf = (path: string) => fileAt(path).uri;
  return {
    skia: Skia,
    encoder: createTrimEncoder({ compress, listFiles, mixAudio }, phoneFiles, uriOf),
    Player: VideoPlayer,
  };
}
