export type SyncErrorCode =
  | 'noAccount'
  | 'quotaExceeded'
  | 'network'
  | 'serviceUnavailable'
  | 'conflict'
  | 'cursorExpired'
  | 'limitExceeded'
  | 'zoneDeleted'
  | 'accountChanged'
  | 'unknown';

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: SyncErrorCode): boolean {
  return error instanceof SyncError && error.code === code;
}

export interface SyncRecord {
  /** "Application" or "Product". */
  recordType: string;
  id: string;
  /** The record as JSON. */
  payload: string;
  /** Identifies the server's version. A push without it succeeds only for a new record. */
  systemFields?: string;
}

interface SyncPage {
  records: SyncRecord[];
  cursor: string;
  hasMore: boolean;
}

export interface PushFailure {
  id: string;
  error: SyncError;
  /** The server's version, when the code of `error` is `conflict`. */
  serverRecord?: SyncRecord;
}

/** A zone in the user's private cloud database. A failed request rejects with a `SyncError`. */
export interface SyncStore {
  getAccountId(): Promise<string>;
  /** Creates the zone, or does nothing when it exists. */
  createZone(): Promise<void>;
  /** Returns one page of the changes since `cursor`, or since the beginning when it is null. */
  pullChanges(cursor: string | null): Promise<SyncPage>;
  /** Saves each of `records` independently, and returns those that failed. */
  pushRecords(records: SyncRecord[]): Promise<PushFailure[]>;
}
