import { saveBlob } from './files';
import { PICKED_FOLDER, type Picker } from '../../src/services/picker';

export const previewPicker: Picker = {
  async pick() {
    const input = document.createElement('input');
    await new Promise((done) => {
      Object.assign(input, { type: 'file', onchange: done, oncancel: done }).click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    const path = `${PICKED_FOLDER}/${crypto.randomUUID()}`;
    await saveBlob(path, file);
    return { name: file.name, path, sizeBytes: file.size };
  },
};
