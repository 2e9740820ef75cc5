import { formatISO } from 'date-fns/formatISO';
import { serializeBackup } from '../../domain/backup/backup';
import { serializeCsv } from '../../domain/backup/csv';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';

/** Each action rejects when the file cannot be written or shared. A cancelled share is no error. */
export interface ExportActions {
  exportBackup(): Promise<void>;
  exportCsv(): Promise<void>;
}

export function createExportActions(
  { fileTransfer }: Services,
  { device, preferences, records, settings }: CoreStores,
): ExportActions {
  return {
    async exportBackup() {
      const now = device.refreshClock();
      const result = await fileTransfer.shareFile({
        fileName: `daycoat-backup-${formatISO(now, { representation: 'date' })}.json`,
        mimeType: 'application/json',
        contents: serializeBackup(records.getAllRecords(), settings.state.getState(), now),
      });
      if (result === 'shared') {
        preferences.update({ lastExportAt: now.toISOString() });
      }
    },
    async exportCsv() {
      const now = device.refreshClock();
      await fileTransfer.shareFile({
        fileName: `daycoat-history-${formatISO(now, { representation: 'date' })}.csv`,
        mimeType: 'text/csv',
        contents: serializeCsv(records.history, records.state.getState().productsById),
      });
    },
  };
}
