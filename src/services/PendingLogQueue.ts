export interface PendingLogFile {
  fileName: string;
  contents: string;
}

/** The files that Swift writes for taps on a widget, the Live Activity, the watch or a Shortcut. */
export interface PendingLogQueue {
  readPendingLogFiles(): Promise<PendingLogFile[]>;
  removePendingLogFiles(fileNames: string[]): Promise<void>;
}
