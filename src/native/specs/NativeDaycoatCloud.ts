import { type TurboModule, TurboModuleRegistry } from 'react-native';

// A CloudKit error resolves the promise with `failure` set, so that its fields are typed.

export type NativeCloudFailure = {
  /** The name of the `CKError.Code` case, such as "quotaExceeded", or "unknown". */
  code: string;
  message: string;
  retryAfterSeconds?: number;
};

export type NativeCloudRecord = {
  /** "Application" or "Product". */
  recordType: string;
  id: string;
  /** The record as JSON. */
  payload: string;
  /** The archived system fields of the server's version, in Base64. Absent for a new record. */
  systemFields?: string;
};

export type NativeCloudAccount = {
  /** The name of the `CKAccountStatus` case, such as "available" or "noAccount". */
  status?: string;
  /** The name of the user's record, when `status` is "available". */
  accountId?: string;
  failure?: NativeCloudFailure;
};

export type NativeCloudChanges = {
  records: NativeCloudRecord[];
  /** The archived `CKServerChangeToken`, in Base64. */
  cursor: string;
  hasMore: boolean;
};

export type NativeCloudFetchResult = {
  changes?: NativeCloudChanges;
  failure?: NativeCloudFailure;
};

export type NativeCloudRecordFailure = {
  id: string;
  failure: NativeCloudFailure;
  /** The server's version, with its `systemFields`, when the code is "serverRecordChanged". */
  serverRecord?: NativeCloudRecord;
};

export type NativeCloudSaveResult = {
  /** The records that were not saved. Empty when `failure` is set for the whole request. */
  recordFailures: NativeCloudRecordFailure[];
  failure?: NativeCloudFailure;
};

/** Calls on one custom zone of the user's private database. */
export interface Spec extends TurboModule {
  getAccount(): Promise<NativeCloudAccount>;
  /** Creates the zone, or does nothing when it exists. */
  createZone(): Promise<NativeCloudFailure | null>;
  /** Returns one page of changes, without `systemFields`. */
  fetchChanges(cursor: string | null): Promise<NativeCloudFetchResult>;
  /** Saves with the `ifServerRecordUnchanged` policy, not atomically. */
  saveRecords(records: NativeCloudRecord[]): Promise<NativeCloudSaveResult>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DaycoatCloud');
