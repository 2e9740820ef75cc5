/** The fields that import and sync use to merge two versions of a record. */
export interface VersionedRecord {
  /** Lower-case UUID. */
  id: string;
  /** ISO 8601 with an offset. Compare as instants, never as strings. */
  updatedAt: string;
  /** A deleted record stays as a tombstone, so that the deletion reaches other devices. */
  deleted: boolean;
}

/**
 * Returns `record` with `changes` applied. Its `updatedAt` always increases, so an edit also wins
 * over a version from a device whose clock is ahead of `now`.
 */
export function reviseRecord<T extends VersionedRecord>(
  record: T,
  changes: Partial<NoInfer<T>>,
  now: Date,
): T {
  const timestamp = Math.max(now.getTime(), Date.parse(record.updatedAt) + 1);
  return { ...record, ...changes, updatedAt: new Date(timestamp).toISOString() };
}
