import type { Application } from '../../domain/application';
import { compareVersions } from '../../domain/merge';
import type { Product } from '../../domain/product';
import type { VersionedRecord } from '../../domain/record';
import { applicationSchema, productSchema } from '../../domain/recordSchemas';
import type { SyncRecord } from '../../services/SyncStore';
import type { CoreStores } from '../coreStores';
import type { RecordStore } from '../records/recordStore';

export function findLocalRecord(
  records: RecordStore,
  id: string,
): Application | Product | undefined {
  return records.history.getRecord(id) ?? records.state.getState().productsById.get(id);
}

export function encodeSyncRecord(record: Application | Product, systemFields?: string): SyncRecord {
  const recordType = 'appliedAt' in record ? 'Application' : 'Product';
  return { recordType, id: record.id, payload: JSON.stringify(record), systemFields };
}

export function markAllRecordsDirty(records: RecordStore): void {
  const { applications, products } = records.getAllRecords();
  [...products, ...applications].forEach(({ id }) => records.dirtyRecordIds.add(id));
}

/** Makes a record dirty exactly when its local version differs from `serverVersion`. */
export function updateDirtyMark(records: RecordStore, serverVersion: VersionedRecord): void {
  const local = findLocalRecord(records, serverVersion.id);
  if (local && local !== serverVersion && compareVersions(local, serverVersion) !== 0) {
    records.dirtyRecordIds.add(serverVersion.id);
  } else {
    records.dirtyRecordIds.delete(serverVersion.id);
  }
}

/** Validates and merges records from the server. An invalid one is quarantined. */
export function applyServerRecords(
  { quarantine, records }: CoreStores,
  syncRecords: SyncRecord[],
): void {
  const applications: Application[] = [];
  const products: Product[] = [];
  for (const { recordType, id, payload } of syncRecords) {
    try {
      if (recordType === 'Product') {
        products.push(productSchema.parse(JSON.parse(payload)));
      } else {
        applications.push(applicationSchema.parse(JSON.parse(payload)));
      }
    } catch {
      quarantine.quarantineValue(`sync/${id}`, payload);
    }
  }
  records.saveNewerRecords({ applications, products }, 'sync');
  [...products, ...applications].forEach(record => updateDirtyMark(records, record));
}
