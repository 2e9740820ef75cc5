import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Application } from '../../domain/application';
import { HistoryIndex } from '../../domain/HistoryIndex';
import { mergeRecords } from '../../domain/merge';
import type { Preferences } from '../../domain/preferences';
import type { Product } from '../../domain/product';
import type { VersionedRecord } from '../../domain/record';
import type { RecordSet } from '../../domain/recordSet';
import type { DeviceStore } from '../deviceStore';
import type { PersistedStore, Persistence } from '../persistence/persistedStore';
import { KEY_PREFIXES } from '../persistence/storageKeys';
import { DirtyRecordIds } from './DirtyRecordIds';
import { loadRecords } from './loadRecords';

/** Records from `sync` are already on the server, so they are not marked dirty. */
type RecordOrigin = 'local' | 'sync';

export interface RecordState {
  /** Increases whenever `history` or the current day changes. */
  revision: number;
  /** Increases with each save whose origin is `local`. */
  localRevision: number;
  /** Newest first. */
  todayApplications: readonly Application[];
  /** Includes tombstones, because entries still show the name of a deleted product. */
  productsById: ReadonlyMap<string, Product>;
}

export interface RecordStore {
  state: StoreApi<RecordState>;
  history: HistoryIndex;
  dirtyRecordIds: DirtyRecordIds;
  getAllRecords(): RecordSet;
  /** The only write path for records. Throws when storage fails; earlier records stay saved. */
  saveRecords(records: Partial<RecordSet>, origin?: RecordOrigin): void;
  /** Saves those of `records` that win over their local version. */
  saveNewerRecords(records: Partial<RecordSet>, origin?: RecordOrigin): void;
  /** Empties the in-memory records, after storage was cleared. */
  reset(): void;
}

export function createRecordStore(
  persistence: Persistence,
  device: DeviceStore,
  preferences: PersistedStore<Preferences>,
): RecordStore {
  const stored = loadRecords(persistence);
  const dirtyRecordIds = new DirtyRecordIds(persistence.storage, stored.dirtyIds);
  const history = new HistoryIndex();
  history.replaceRecords(stored.applications);
  let productsById = new Map(stored.products.map(product => [product.id, product]));

  const state = createStore<RecordState>(() => ({
    revision: 0,
    localRevision: 0,
    todayApplications: history.getApplications(device.state.getState().today),
    productsById,
  }));

  function publishChange(origin?: RecordOrigin): void {
    state.setState(({ revision, localRevision }) => ({
      revision: revision + 1,
      localRevision: origin === 'local' ? localRevision + 1 : localRevision,
      todayApplications: history.getApplications(device.state.getState().today),
      productsById,
    }));
  }

  function writeRecord(keyPrefix: string, record: VersionedRecord, origin: RecordOrigin): void {
    // Storage has no transactions. With the mark first, a crash cannot hide a record from sync.
    if (origin === 'local' && preferences.state.getState().syncEnabled) {
      dirtyRecordIds.add(record.id);
    }
    persistence.storage.set(keyPrefix + record.id, JSON.stringify(record));
  }

  function saveRecords(records: Partial<RecordSet>, origin: RecordOrigin = 'local'): void {
    const { applications = [], products = [] } = records;
    // `history` must be grouped in the current time zone before it is changed.
    device.refreshClock();
    productsById = products.length > 0 ? new Map(productsById) : productsById;
    let savedCount = 0;
    try {
      for (const product of products) {
        writeRecord(KEY_PREFIXES.product, product, origin);
        productsById.set(product.id, product);
        savedCount += 1;
      }
      for (const application of applications) {
        writeRecord(KEY_PREFIXES.application, application, origin);
        history.putRecord(application);
        savedCount += 1;
      }
    } finally {
      // Publishing a save that failed at once would start the queue drain that attempted it again.
      if (savedCount > 0) {
        publishChange(origin);
      }
    }
  }

  device.state.subscribe((current, previous) => {
    if (current.timeZone !== previous.timeZone) {
      history.replaceRecords(history.getRecords());
      publishChange();
    } else if (current.today !== previous.today) {
      publishChange();
    }
  });

  return {
    state,
    history,
    dirtyRecordIds,
    saveRecords,
    getAllRecords: () => ({
      applications: history.getRecords(),
      products: [...productsById.values()],
    }),
    saveNewerRecords({ applications = [], products = [] }, origin) {
      const winners = {
        applications: mergeRecords(applications, id => history.getRecord(id)),
        products: mergeRecords(products, id => productsById.get(id)),
      };
      saveRecords(winners, origin);
    },
    reset() {
      history.replaceRecords([]);
      productsById = new Map();
      dirtyRecordIds.clear();
      publishChange();
    },
  };
}
