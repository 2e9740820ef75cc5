import type { SyncStore } from '../../services/SyncStore';
import type { CoreStores } from '../coreStores';
import type { PersistedStore } from '../persistence/persistedStore';

export interface SyncMetadata {
  /** The account that `cursor` belongs to. Null until the first run after sync is turned on. */
  accountId: string | null;
  cursor: string | null;
  /** Why sync turned itself off. */
  stopReason: 'accountChanged' | 'zoneDeleted' | null;
}

/** The dependencies of one sync run. */
export interface SyncContext extends CoreStores {
  server: SyncStore;
  metadata: PersistedStore<SyncMetadata>;
}

/**
 * Wraps `server` so that a response that arrives after `isCancelled` becomes true rejects. The run
 * then ends without applying that response or making another request.
 */
export function createCancellableServer(server: SyncStore, isCancelled: () => boolean): SyncStore {
  function throwIfCancelled(): void {
    if (isCancelled()) {
      throw new Error('Sync was turned off during the request');
    }
  }

  return {
    getAccountId: () => server.getAccountId().finally(throwIfCancelled),
    createZone: () => server.createZone().finally(throwIfCancelled),
    pullChanges: cursor => server.pullChanges(cursor).finally(throwIfCancelled),
    pushRecords: records => server.pushRecords(records).finally(throwIfCancelled),
  };
}
