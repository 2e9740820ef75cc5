import type { RecordSet } from '../recordSet';
import type { Settings } from '../settings';

export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** What a UTF-8 decoder produces for an invalid byte. An export contains it only as an escape. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export interface Backup extends RecordSet {
  version: typeof BACKUP_VERSION;
  exportedAt: string;
  settings: Settings;
}

/** Why a file is not a valid backup. `recordNumber` starts at 1. */
export type BackupErrorReason =
  | { code: 'tooLarge' | 'notText' | 'notJson' | 'notBackup' }
  | { code: 'newerVersion'; version: number }
  | { code: 'invalidField'; field: string }
  | { code: 'invalidApplication' | 'invalidProduct'; recordNumber: number; field: string };

export class InvalidBackupError extends Error {
  constructor(readonly reason: BackupErrorReason) {
    super(`Invalid backup: ${JSON.stringify(reason)}`);
  }
}

export function serializeBackup(records: RecordSet, settings: Settings, now: Date): string {
  const backup: Backup = {
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    applications: records.applications,
    products: records.products,
    settings,
  };
  return JSON.stringify(backup).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}
