import { blobAt } from './files';
import type { Sharing } from '../../src/services/sharing';

async function download(path: string) {
  const href = URL.createObjectURL(await blobAt(path));
  Object.assign(document.createElement('a'), { href, download: path.split('/').pop() }).click();
}

export const previewSharing: Sharing = {
  shareFile: download,
  shareText: (text) => navigator.clipboard.writeText(text),
  saveVideoToPhotos: (path) => download(path).then(() => 'saved'),
};
