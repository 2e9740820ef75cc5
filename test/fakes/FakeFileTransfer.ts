import type { ExportFile, FileTransfer, PickedFile } from '../../src/services/FileTransfer';

export class FakeFileTransfer implements FileTransfer {
  lastSharedFile: ExportFile | null = null;
  shareResult: 'shared' | 'cancelled' = 'shared';
  /** Null cancels the picker. */
  pickedFile: PickedFile | null = null;

  async shareFile(file: ExportFile) {
    this.lastSharedFile = file;
    return this.shareResult;
  }

  async pickFile() {
    return this.pickedFile;
  }

  setPickedText(text: string) {
    this.pickedFile = { byteCount: text.length, readText: async () => text };
  }
}
