import { saveBlob } from './files';
import { PICKED_FOLDER, type Picker } from '../../src/services/picker';

function incomingFile(file: File) {
  const path = `${PICKED_FOLDER}/${crypto.randomUUID()}`;
  return { name: file.name, path, sizeBytes: file.size, copy: () => saveBlob(path, file) };
}

async function choose(options: { multiple?: boolean; accept?: string } = {}) {
  const input = document.createElement('input');
  await new Promise((done) => {
    Object.assign(input, { type: 'file', ...options, onchange: done, oncancel: done }).click();
  });
  return Array.from(input.files ?? [], incomingFile);
}

export async function pickAnyFile() {
  const [file] = await choose();
  await file?.copy();
  return file ?? null;
}

export const previewPicker: Picker = {
  pickLyrics: pickAnyFile,

  pickSongs: (source) =>
    choose({ multiple: source !== 'oneFile', accept: source === 'photos' ? 'video/*' : '' }),

  // Dropping files or a link on the page stands in for another app's Share.
  onShared(listener) {
    document.addEventListener('dragover', (event) => event.preventDefault());
    document.addEventListener('drop', (event) => {
      event.preventDefault();
      const files = Array.from(event.dataTransfer?.files ?? [], incomingFile);
      listener(files.length > 0 ? { kind: 'files', files } : { kind: 'text' });
    });
  },
};
