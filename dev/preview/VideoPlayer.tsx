import { useEffect, useState } from 'react';

import type { PlayerProps } from '../../src/services/video';
import { blobAt } from './files';

export function VideoPlayer({ path }: PlayerProps) {
  const [url, setUrl] = useState<string>();
  useEffect(() => void blobAt(path).then(URL.createObjectURL).then(setUrl), [path]);
  return <video src={url} autoPlay controls loop style={{ width: '100%', height: '100%' }} />;
}
