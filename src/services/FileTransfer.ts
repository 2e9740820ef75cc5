export interface ExportFile {
  fileName: string;
  mimeType: string;
  contents: string;
}

export interface PickedFile {
  byteCount: number;
  /** Decodes the file as UTF-8. An invalid byte becomes U+FFFD. */
  readText(): Promise<string>;
}

export interface FileTransfer {
  /** Opens the share sheet with `file`. */
  shareFile(file: ExportFile): Promise<'shared' | 'cancelled'>;
  /** Opens the document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
