import { SyncError, type SyncErrorCode, type SyncStore } from '../services/SyncStore';
import type { NativeCloudFailure, Spec } from './specs/NativeDaycoatCloud';

/** Keyed by the name of the `CKError.Code` case. */
const ERROR_CODES: Partial<Record<string, SyncErrorCode>> = {
  notAuthenticated: 'noAccount',
  quotaExceeded: 'quotaExceeded',
  networkUnavailable: 'network',
  networkFailure: 'network',
  serverResponseLost: 'network',
  serviceUnavailable: 'serviceUnavailable',
  requestRateLimited: 'serviceUnavailable',
  zoneBusy: 'serviceUnavailable',
  accountTemporarilyUnavailable: 'serviceUnavailable',
  serverRecordChanged: 'conflict',
  changeTokenExpired: 'cursorExpired',
  limitExceeded: 'limitExceeded',
  zoneNotFound: 'zoneDeleted',
  userDeletedZone: 'zoneDeleted',
};

function createSyncError({ code, message, retryAfterSeconds }: NativeCloudFailure): SyncError {
  return new SyncError(ERROR_CODES[code] ?? 'unknown', `${code}: ${message}`, retryAfterSeconds);
}

function throwIfFailed(failure: NativeCloudFailure | null | undefined): void {
  if (failure) {
    throw createSyncError(failure);
  }
}

export function createCloudKitSyncStore(cloudModule: Spec): SyncStore {
  return {
    async getAccountId() {
      const { status, accountId, failure } = await cloudModule.getAccount();
      throwIfFailed(failure);
      if (!accountId) {
        const isSignedOut = status === 'noAccount' || status === 'restricted';
        throw new SyncError(
          isSignedOut ? 'noAccount' : 'serviceUnavailable',
          `The account status is ${status}`,
        );
      }
      return accountId;
    },
    async createZone() {
      throwIfFailed(await cloudModule.createZone());
    },
    async pullChanges(cursor) {
      const { changes, failure } = await cloudModule.fetchChanges(cursor);
      throwIfFailed(failure);
      if (!changes) {
        throw new SyncError('unknown', 'fetchChanges returned neither changes nor a failure');
      }
      return changes;
    },
    async pushRecords(records) {
      const { recordFailures, failure } = await cloudModule.saveRecords(records);
      throwIfFailed(failure);
      return recordFailures.map(recordFailure => ({
        id: recordFailure.id,
        error: createSyncError(recordFailure.failure),
        serverRecord: recordFailure.serverRecord,
      }));
    },
  };
}
