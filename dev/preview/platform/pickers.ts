import type { PickedFile, Pickers } from '../../../src/platform/capture';
import { writeTemporaryFile } from './opfs';

function openFileChooser(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function copyPickedFile(file: File): Promise<PickedFile> {
  const extension = file.name.slice(file.name.lastIndexOf('.') + 1);
  return {
    path: await writeTemporaryFile(file, extension),
    fileName: file.name,
    mimeType: file.type || null,
  };
}

export const pickers: Pickers = {
  async pickPhotos() {
    const files = await openFileChooser({ accept: 'image/*', multiple: true });
    return Promise.all(files.map(copyPickedFile));
  },

  async pickDocument() {
    const [file] = await openFileChooser({ accept: 'application/pdf,image/*', multiple: false });
    return file ? copyPickedFile(file) : null;
  },
};
