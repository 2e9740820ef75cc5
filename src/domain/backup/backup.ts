import { processInChunks } from '../processInChunks';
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

function serializeValue(value: unknown): string {
  return JSON.stringify(value).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

/** Serializes in chunks, because one call for a long history would block the screen. */
async function serializeArray(items: readonly unknown[]): Promise<string> {
  const parts: string[] = [];
  await processInChunks(items, chunk => parts.push(serializeValue(chunk).slice(1, -1)));
  return `[${parts.join(',')}]`;
}

export async function serializeBackup(
  records: RecordSet,
  settings: Settings,
  now: Date,
): Promise<string> {
  return `{
  "version": ${BACKUP_VERSION},
  "exportedAt": ${serializeValue(now)},
  "applications": ${await serializeArray(records.applications)},
  "products": ${await serializeArray(records.products)},
  "settings": ${serializeValue(settings)}
}`;
}
