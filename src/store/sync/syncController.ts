import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../services/Services';
import { SyncError, type SyncErrorCode } from '../../services/SyncStore';
import type { CoreStores } from '../coreStores';
import { createSerialRunner } from '../createSerialRunner';
import { createPersistedStore } from '../persistence/persistedStore';
import { STORAGE_KEYS } from '../persistence/storageKeys';
import { runSync } from './runSync';
import { createCancellableServer, type SyncMetadata } from './syncContext';
import { markAllRecordsDirty } from './syncRecords';

const INITIAL_BACKOFF_SECONDS = 5;
const MAX_BACKOFF_SECONDS = 900;

interface SyncState {
  isSyncing: boolean;
  /** The error of the last run, while a retry is pending. */
  pauseReason: SyncErrorCode | null;
}

/** Decides when sync runs, retries and stops. */
export interface SyncController {
  state: StoreApi<SyncState>;
  metadataState: StoreApi<SyncMetadata>;
  enableSync(): void;
  disableSync(): void;
  dismissStopReason(): void;
  /** Runs sync when it is on. A failure is reported in the state. */
  syncNow(): Promise<void>;
  /** Calls `syncNow`, except during a delay that the server asked for. */
  requestSync(): Promise<void>;
}

export function createSyncController(services: Services, core: CoreStores): SyncController {
  const { preferences, quarantine, records } = core;
  const state = createStore<SyncState>(() => ({ isSyncing: false, pauseReason: null }));
  const metadata = createPersistedStore<SyncMetadata>(
    { storage: services.storage, quarantine },
    STORAGE_KEYS.syncMetadata,
    { accountId: null, cursor: null, stopReason: null },
  );
  /** Increases when sync is turned off, which cancels the run in progress. */
  let generation = 0;
  let failureCount = 0;
  let retry: { timer: ReturnType<typeof setTimeout>; isServerDelay: boolean } | null = null;

  function cancelRetry(): void {
    if (retry) {
      clearTimeout(retry.timer);
      retry = null;
    }
  }

  function scheduleRetry(retryAfterSeconds = 0): void {
    const backoff = Math.min(INITIAL_BACKOFF_SECONDS * 2 ** failureCount, MAX_BACKOFF_SECONDS);
    failureCount += 1;
    retry = {
      timer: setTimeout(syncNow, Math.max(backoff, retryAfterSeconds) * 1000),
      isServerDelay: retryAfterSeconds > 0,
    };
  }

  function disableSync(): void {
    preferences.update({ syncEnabled: false, lastSyncAt: null });
    generation += 1;
    failureCount = 0;
    cancelRetry();
    state.setState({ isSyncing: false, pauseReason: null });
    metadata.reset();
    records.dirtyRecordIds.clear();
  }

  function pauseSync(pauseReason: SyncErrorCode, retryAfterSeconds?: number): void {
    scheduleRetry(retryAfterSeconds);
    state.setState({ isSyncing: false, pauseReason });
  }

  function stopSync(stopReason: SyncMetadata['stopReason']): void {
    try {
      disableSync();
      metadata.update({ stopReason });
    } catch {
      // Storage rejected a write. While sync is still on, the retry detects the same condition.
      if (preferences.state.getState().syncEnabled) {
        pauseSync('unknown');
      }
    }
  }

  function handleFailure(error: unknown): void {
    if (!(error instanceof SyncError)) {
      pauseSync('unknown');
    } else if (error.code === 'accountChanged' || error.code === 'zoneDeleted') {
      stopSync(error.code);
    } else {
      pauseSync(error.code, error.retryAfterSeconds);
    }
  }

  const requestSync = createSerialRunner(async () => {
    // The delay is checked when the run starts, because the preceding run may have received it.
    if (!preferences.state.getState().syncEnabled || retry?.isServerDelay) {
      return;
    }
    const generationAtStart = generation;
    const isCancelled = (): boolean => generation !== generationAtStart;
    const server = createCancellableServer(services.syncStore, isCancelled);
    cancelRetry();
    state.setState({ isSyncing: true });
    try {
      await runSync({ ...core, server, metadata });
      preferences.update({ lastSyncAt: services.clock.getNow().toISOString() });
      failureCount = 0;
      state.setState({ isSyncing: false, pauseReason: null });
    } catch (error) {
      if (!isCancelled()) {
        handleFailure(error);
      }
    }
  });

  function syncNow(): Promise<void> {
    cancelRetry();
    return requestSync();
  }

  return {
    state,
    metadataState: metadata.state,
    disableSync,
    dismissStopReason: () => metadata.update({ stopReason: null }),
    syncNow,
    requestSync,
    enableSync() {
      metadata.reset();
      markAllRecordsDirty(records);
      preferences.update({ syncEnabled: true });
      void syncNow();
    },
  };
}
