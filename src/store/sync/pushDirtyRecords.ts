import { hasErrorCode, SyncError, type SyncRecord } from '../../services/SyncStore';
import type { SyncContext } from './syncContext';
import {
  applyServerRecords,
  encodeSyncRecord,
  findLocalRecord,
  updateDirtyMark,
} from './syncRecords';
import { verifyAccount } from './verifyAccount';

const MAX_BATCH_SIZE = 400;
const MAX_CONFLICT_RETRIES = 3;

type PushItem = Pick<SyncRecord, 'id' | 'systemFields'>;

interface BatchResult {
  /** The records whose local version won a conflict, with the server's `systemFields`. */
  conflicts: PushItem[];
  errors: SyncError[];
}

async function sendBatch(context: SyncContext, items: PushItem[]): Promise<BatchResult> {
  const { records, server } = context;
  const systemFieldsById = new Map(items.map(item => [item.id, item.systemFields]));
  const versions = items.flatMap(({ id }) => findLocalRecord(records, id) ?? []);
  const failures = await server.pushRecords(
    versions.map(version => encodeSyncRecord(version, systemFieldsById.get(version.id))),
  );

  const failedIds = new Set(failures.map(({ id }) => id));
  versions.filter(({ id }) => !failedIds.has(id)).forEach(saved => updateDirtyMark(records, saved));
  const serverRecords = failures.flatMap(({ serverRecord }) => serverRecord ?? []);
  applyServerRecords(context, serverRecords);
  return {
    conflicts: serverRecords.filter(({ id }) => records.dirtyRecordIds.has(id)),
    errors: failures.filter(({ serverRecord }) => !serverRecord).map(({ error }) => error),
  };
}

/** Returns whether `error` of one record rules out further requests in this run. */
function isBlockingError({ code, retryAfterSeconds = 0 }: SyncError): boolean {
  return retryAfterSeconds > 0 || code === 'quotaExceeded';
}

/** Pushes `ids` and returns the errors of the records that remain dirty. Throws a blocking error. */
async function pushBatch(context: SyncContext, ids: string[]): Promise<SyncError[]> {
  await verifyAccount(context);
  // No system fields are stored, so the first push of an edited record always conflicts.
  let items: PushItem[] = ids.map(id => ({ id }));
  const errors: SyncError[] = [];
  for (let retryCount = 0; items.length > 0; retryCount += 1) {
    if (retryCount > MAX_CONFLICT_RETRIES) {
      return [...errors, new SyncError('conflict', `${items.length} records still conflict`)];
    }
    const result = await sendBatch(context, items);
    const blockingError = result.errors.find(isBlockingError);
    if (blockingError) {
      throw blockingError;
    }
    errors.push(...result.errors);
    items = result.conflicts;
  }
  return errors;
}

/**
 * Pushes every dirty record. A record that fails does not block later batches, unless the server
 * asks for a delay or the quota is full; the first such error is thrown at the end.
 */
export async function pushDirtyRecords(context: SyncContext): Promise<void> {
  const { records } = context;
  // A crash between a dirty mark and its record leaves an id that has nothing to push.
  const orphanIds = records.dirtyRecordIds.toArray().filter(id => !findLocalRecord(records, id));
  orphanIds.forEach(id => records.dirtyRecordIds.delete(id));

  const ids = records.dirtyRecordIds.toArray();
  let batchSize = MAX_BATCH_SIZE;
  let firstError: SyncError | undefined;
  for (let startIndex = 0; startIndex < ids.length;) {
    const batchIds = ids.slice(startIndex, startIndex + batchSize);
    try {
      const errors = await pushBatch(context, batchIds);
      firstError ??= errors[0];
      startIndex += batchIds.length;
    } catch (error) {
      if (!hasErrorCode(error, 'limitExceeded') || batchIds.length === 1) {
        throw error;
      }
      batchSize = Math.ceil(batchIds.length / 2);
    }
  }
  if (firstError) {
    throw firstError;
  }
}
