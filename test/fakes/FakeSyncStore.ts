import { SyncError, type SyncRecord, type SyncStore } from '../../src/services/SyncStore';
import type { FakeNetwork } from './deviceFakes';
import type { FakeCloud } from './FakeCloudZone';

export const DEFAULT_ACCOUNT_ID = 'account-1';
const MAX_BATCH_SIZE = 400;

type MethodName = keyof SyncStore;

/** One device's connection to a `FakeCloud`, with the failures that CloudKit documents. */
export class FakeSyncStore implements SyncStore {
  /** Null means that no account is signed in. */
  accountId: string | null = DEFAULT_ACCOUNT_ID;
  pageSize = 200;
  maxBatchSize = MAX_BATCH_SIZE;
  readonly calls: MethodName[] = [];
  /** Runs before the server receives a request. Throwing fails the request. */
  beforeRequest: (method: MethodName) => void | Promise<void> = () => {};
  /** Runs after the server has applied a request. Throwing loses the response. */
  beforeResponse: (method: MethodName) => void | Promise<void> = () => {};
  /** Returning an error fails that record while the rest of its batch is saved. */
  getRecordError: (record: SyncRecord) => SyncError | null = () => null;

  constructor(
    readonly cloud: FakeCloud,
    private readonly network: FakeNetwork,
  ) {}

  getAccountId() {
    return this.handleRequest('getAccountId', accountId => accountId);
  }

  createZone() {
    return this.handleRequest('createZone', accountId => this.cloud.createZone(accountId));
  }

  pullChanges(cursor: string | null) {
    return this.handleRequest('pullChanges', accountId =>
      this.getZone(accountId).readPage(cursor, this.pageSize),
    );
  }

  pushRecords(records: SyncRecord[]) {
    return this.handleRequest('pushRecords', accountId => {
      if (records.length > this.maxBatchSize) {
        throw new SyncError(
          'limitExceeded',
          `${records.length} records exceed ${this.maxBatchSize}`,
        );
      }
      const zone = this.getZone(accountId);
      return records.flatMap(record => {
        const error = this.getRecordError(record);
        return error ? { id: record.id, error } : (zone.saveRecord(record) ?? []);
      });
    });
  }

  getZone(accountId = DEFAULT_ACCOUNT_ID) {
    const zone = this.cloud.zonesByAccountId.get(accountId);
    if (!zone) {
      throw new SyncError('zoneDeleted', `Account ${accountId} has no zone`);
    }
    return zone;
  }

  private async handleRequest<T>(method: MethodName, applyRequest: (accountId: string) => T) {
    this.calls.push(method);
    await this.beforeRequest(method);
    if (this.accountId === null) {
      throw new SyncError('noAccount', 'accountId is null');
    }
    if (!this.network.isOnline) {
      throw new SyncError('network', 'isOnline is false');
    }
    const response = applyRequest(this.accountId);
    await this.beforeResponse(method);
    return response;
  }
}
