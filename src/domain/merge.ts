import type { VersionedRecord } from './record';

const TIMESTAMP_FIELDS = new Set(['appliedAt', 'createdAt', 'updatedAt']);

/** The result depends neither on the order of the keys nor on the UTC offset of a timestamp. */
function serializeCanonically(record: VersionedRecord): string {
  const fields = Object.entries(record)
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([key, value]) => [key, TIMESTAMP_FIELDS.has(key) ? Date.parse(value) : value]);
  return JSON.stringify(fields);
}

function compareContents(first: VersionedRecord, second: VersionedRecord): number {
  const firstJson = serializeCanonically(first);
  const secondJson = serializeCanonically(second);
  if (firstJson === secondJson) {
    return 0;
  }
  return firstJson > secondJson ? 1 : -1;
}

/**
 * Orders two versions of a record: positive when `first` wins, and 0 only when they are equivalent.
 * The later `updatedAt` wins, then a tombstone, then the greater content, so every device agrees.
 */
export function compareVersions(first: VersionedRecord, second: VersionedRecord): number {
  return (
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt) ||
    Number(first.deleted) - Number(second.deleted) ||
    compareContents(first, second)
  );
}

/** Returns the `incomingRecords` that win over their local version, at most one for each id. */
export function mergeRecords<T extends VersionedRecord>(
  incomingRecords: readonly T[],
  getLocalRecord: (id: string) => T | undefined,
): T[] {
  const winnersById = new Map<string, T>();
  for (const record of incomingRecords) {
    const current = winnersById.get(record.id) ?? getLocalRecord(record.id);
    if (!current || compareVersions(record, current) > 0) {
      winnersById.set(record.id, record);
    }
  }
  return Array.from(winnersById.values());
}

export interface ChangeCounts {
  added: number;
  updated: number;
  removed: number;
}

/** Counts the changes that the user would see if `incomingRecords` were merged. */
export function countChanges<T extends VersionedRecord>(
  incomingRecords: readonly T[],
  getLocalRecord: (id: string) => T | undefined,
): ChangeCounts {
  const counts = { added: 0, updated: 0, removed: 0 };
  for (const record of mergeRecords(incomingRecords, getLocalRecord)) {
    const existsLocally = getLocalRecord(record.id)?.deleted === false;
    if (existsLocally) {
      counts[record.deleted ? 'removed' : 'updated'] += 1;
    } else if (!record.deleted) {
      counts.added += 1;
    }
  }
  return counts;
}
