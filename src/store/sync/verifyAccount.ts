import { SyncError } from '../../services/SyncStore';
import type { SyncContext } from './syncContext';

/**
 * Rejects when another account has signed in. It precedes each page and batch, because iOS can
 * suspend a run while the user switches accounts. The zone is created only on the first call after
 * sync is turned on, so that cloud data that the user deleted stays deleted.
 */
export async function verifyAccount({ server, metadata }: SyncContext): Promise<void> {
  const accountId = await server.getAccountId();
  const expectedAccountId = metadata.state.getState().accountId;
  if (expectedAccountId === null) {
    await server.createZone();
    metadata.update({ accountId });
  } else if (accountId !== expectedAccountId) {
    throw new SyncError('accountChanged', 'accountId differs from the one of the stored cursor');
  }
}
