import { useEffect, useState } from 'react';

import { blobAt } from './files';
import type { PlayerProps } from '../../src/services/video';

export function VideoPlayer({ path }: PlayerProps) {
  const [url, setUrl] = useState<string>();
  useEffect(() => void blobAt(path).then(URL.createObjectURL).then(setUrl), [path]);
  return <video src={url} autoPlay controls loop style={{ width: '100%', height: '100%' }} />;
}
