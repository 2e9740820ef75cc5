import { serializeBackup } from '../../domain/backup/backup';
import { serializeCsv } from '../../domain/backup/csv';
import { formatIsoDate, getDayNumber } from '../../domain/day';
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
        fileName: `daycoat-backup-${formatIsoDate(getDayNumber(now))}.json`,
        mimeType: 'application/json',
        contents: await serializeBackup(records.getAllRecords(), settings.state.getState(), now),
      });
      if (result === 'shared') {
        preferences.update({ lastExportAt: now.toISOString() });
      }
    },
    async exportCsv() {
      const now = device.refreshClock();
      await fileTransfer.shareFile({
        fileName: `daycoat-history-${formatIsoDate(getDayNumber(now))}.csv`,
        mimeType: 'text/csv',
        contents: await serializeCsv(records.history, records.state.getState().productsById),
      });
    },
  };
}
