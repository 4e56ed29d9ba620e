import { Skia } from '@shopify/react-native-skia';
import { compress, getFrameAt, listFiles, mixAudio } from 'react-native-video-trim';

import { fileAt, phoneFiles } from './files';
import { pickPhoto } from './photos';
import { VideoPlayer } from './VideoPlayer';
import type { Video } from '../services/video';
import { createTrimEncoder } from '../video/encoder/trimEncoder';

export function createPhoneVideo(): Video {
  const uriOf = (path: string) => fileAt(path).uri;
  return {
    skia: Skia,
    encoder: createTrimEncoder({ compress, getFrameAt, listFiles, mixAudio }, phoneFiles, uriOf),
    pickPhoto,
    Player: VideoPlayer,
  };
}
