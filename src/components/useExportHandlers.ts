import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../hooks/useAppContext';
import type { ExportActions } from '../store/backup/exportActions';
import { showErrorToast } from './toast/showToast';

/** Returns the export actions for a button: they show a failure, and ignore a double tap. */
export function useExportHandlers(): ExportActions {
  const { t } = useTranslation();
  const { exporter } = useAppStore();
  const isExporting = useRef(false);

  async function runExport(exportFile: () => Promise<void>): Promise<void> {
    if (isExporting.current) {
      return;
    }
    isExporting.current = true;
    await exportFile().catch(() => showErrorToast(t('data.export.failed')));
    isExporting.current = false;
  }

  return {
    exportBackup: () => runExport(exporter.exportBackup),
    exportCsv: () => runExport(exporter.exportCsv),
  };
}
