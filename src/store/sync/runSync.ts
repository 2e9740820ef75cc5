import { hasErrorCode } from '../../services/SyncStore';
import { pushDirtyRecords } from './pushDirtyRecords';
import type { SyncContext } from './syncContext';
import { applyServerRecords, markAllRecordsDirty } from './syncRecords';
import { verifyAccount } from './verifyAccount';

async function pullPages(context: SyncContext): Promise<void> {
  const { server, metadata } = context;
  let hasMore = true;
  while (hasMore) {
    await verifyAccount(context);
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
  await pullChanges(context);
  await pushDirtyRecords(context);
}
