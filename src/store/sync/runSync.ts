import { hasErrorCode, SyncError } from '../../services/SyncStore';
import { pushDirtyRecords } from './pushDirtyRecords';
import type { SyncContext } from './syncContext';
import { applyServerRecords, markAllRecordsDirty } from './syncRecords';

/** The zone is created only on the first run, so that cloud data that the user deleted stays so. */
async function verifyAccount({ server, metadata }: SyncContext): Promise<void> {
  const accountId = await server.getAccountId();
  const expectedAccountId = metadata.state.getState().accountId;
  if (expectedAccountId === null) {
    await server.createZone();
    metadata.update({ accountId });
  } else if (accountId !== expectedAccountId) {
    throw new SyncError('accountChanged', 'accountId differs from the one of the stored cursor');
  }
}

async function pullPages(context: SyncContext): Promise<void> {
  const { server, metadata } = context;
  let hasMore = true;
  while (hasMore) {
    const page = await server.pullChanges(metadata.state.getState().cursor);
    applyServerRecords(context, page.records);
    // The cursor is saved after its records, so a crash repeats the page and does not skip it.
    metadata.update({ cursor: page.cursor });
    hasMore = page.hasMore;
  }
}

async function pullChanges(context: SyncContext): Promise<void> {
  try {
    await pullPages(context);
  } catch (error) {
    if (!hasErrorCode(error, 'cursorExpired')) {
      throw error;
    }
    // The zone may have been recreated. The full pull clears the marks of the records that it has.
    markAllRecordsDirty(context.records);
    context.metadata.update({ cursor: null });
    await pullPages(context);
  }
}

/** Exchanges all changes with the server once. */
export async function runSync(context: SyncContext): Promise<void> {
  await verifyAccount(context);
  await pullChanges(context);
  await pushDirtyRecords(context);
}
