export interface ExportFile {
  fileName: string;
  mimeType: string;
  contents: string;
}

export interface PickedFile {
  byteCount: number;
  /** Rejects when the file is not UTF-8 text. */
  readText(): Promise<string>;
  removeTemporaryCopy(): Promise<void>;
}

export interface FileTransfer {
  /** Opens the share sheet with `file`. */
  shareFile(file: ExportFile): Promise<'shared' | 'cancelled'>;
  /** Opens the document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
