import type { FilePickerAdapter } from '../../src/platform/PlatformAdapters';

export const browserFilePicker: FilePickerAdapter = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, byteCount: file.size, readBytes: () => file.arrayBuffer() } : null);
      });
      input.click();
    }),
};
