import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativePendingLogFile = {
  fileName: string;
  contents: string;
};

/** Timestamps are milliseconds since the Unix epoch. */
export type NativeActivityContent = {
  appliedTimestamp: number;
  reapplyTimestamp: number;
  endTimestamp: number;
};

export interface Spec extends TurboModule {
  /** Emitted after Swift registers a refresh request: for a queued log or a background task. */
  readonly onRefreshRequest: CodegenTypes.EventEmitter<void>;
  /** Returns the waiting requests, including those registered before JavaScript started. */
  getRefreshRequestIds(): Promise<string[]>;
  acknowledgeRefreshRequests(requestIds: string[]): Promise<void>;

  readPendingLogFiles(): Promise<NativePendingLogFile[]>;
  removePendingLogFiles(fileNames: string[]): Promise<void>;

  /** Writes the snapshot file, reloads the widgets and sends the snapshot to the watch. */
  publishSnapshot(snapshotJson: string): Promise<void>;

  /** Returns the content of the running Live Activity, or null when none runs. */
  getActivityContent(): Promise<NativeActivityContent | null>;
  /**
   * Starts an activity, then ends the earlier ones. Returns false and changes nothing when the
   * system refuses the request.
   */
  startActivity(content: NativeActivityContent): Promise<boolean>;
  updateActivity(content: NativeActivityContent): Promise<void>;
  endActivity(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DaycoatSurfaces');
