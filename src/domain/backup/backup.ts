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

/** Serializes `applications` in chunks, because one call for a long history would block the screen. */
export async function serializeBackup(
  { applications, products }: RecordSet,
  settings: Settings,
  now: Date,
): Promise<string> {
  const parts = [
    `{"version":${BACKUP_VERSION},"exportedAt":${serializeValue(now)},"applications":[`,
  ];
  await processInChunks(applications, (chunk, startIndex) => {
    parts.push(startIndex > 0 ? ',' : '', serializeValue(chunk).slice(1, -1));
  });
  parts.push(`],"products":${serializeValue(products)},"settings":${serializeValue(settings)}}`);
  return parts.join('');
}
