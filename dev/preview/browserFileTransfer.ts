import type { FileTransfer } from '../../src/services/FileTransfer';

/** Downloads an export, and opens the browser's file chooser for an import. */
export const browserFileTransfer: FileTransfer = {
  async shareFile({ fileName, mimeType, contents }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'shared';
  },

  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};
