import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type Backup,
  type BackupErrorReason,
  InvalidBackupError,
  MAX_BACKUP_BYTES,
} from '../../domain/backup/backup';
import { parseBackup } from '../../domain/backup/parseBackup';
import { type ChangeCounts, countChanges } from '../../domain/merge';
import { processInChunks } from '../../domain/processInChunks';
import type { PickedFile } from '../../services/FileTransfer';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';

export interface ImportChanges {
  applications: ChangeCounts;
  products: ChangeCounts;
}

export interface ImportReview {
  phase: 'review';
  backup: Backup;
  changes: ImportChanges;
  /** True when the file has more entries than the phone, which suggests a new phone. */
  isSettingsRestoreSuggested: boolean;
}

type ImportState =
  | { phase: 'idle' | 'readFailed' | 'writeFailed' }
  | { phase: 'validating' | 'merging'; progress: number }
  | { phase: 'invalid'; reason: BackupErrorReason }
  | ImportReview
  | { phase: 'completed'; changes: ImportChanges; hasRestoredSettings: boolean };

/** The steps of an import. Failures are reported in the state. */
export interface ImportStore {
  state: StoreApi<ImportState>;
  /** Picks a file and validates all of it. Nothing is written. */
  pickBackup(): Promise<void>;
  /** Merges the backup under review. */
  confirmImport(options: { shouldRestoreSettings: boolean }): Promise<void>;
  reset(): void;
}

async function readBackupText(file: PickedFile): Promise<string> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new InvalidBackupError({ code: 'tooLarge' });
  }
  return file.readText();
}

export function createImportStore(
  { fileTransfer }: Services,
  { records, settings }: CoreStores,
): ImportStore {
  const state = createStore<ImportState>(() => ({ phase: 'idle' }));
  const setState = (nextState: ImportState): void => state.setState(nextState, true);

  function buildReview(backup: Backup): ImportReview {
    const { productsById } = records.state.getState();
    const applicationCount = backup.applications.filter(({ deleted }) => !deleted).length;
    return {
      phase: 'review',
      backup,
      changes: {
        applications: countChanges(backup.applications, id => records.history.getRecord(id)),
        products: countChanges(backup.products, id => productsById.get(id)),
      },
      isSettingsRestoreSuggested: applicationCount > records.history.getApplicationCount(),
    };
  }

  /** Merges each chunk as it is written, because a log or a sync may have followed the review. */
  async function mergeBackup({ applications, products }: Backup): Promise<void> {
    setState({ phase: 'merging', progress: 0 });
    records.saveNewerRecords({ products });
    await processInChunks(applications, (chunk, startIndex) => {
      records.saveNewerRecords({ applications: chunk });
      setState({ phase: 'merging', progress: (startIndex + chunk.length) / applications.length });
    });
  }

  return {
    state,
    async pickBackup() {
      try {
        const file = await fileTransfer.pickFile();
        if (file) {
          setState({ phase: 'validating', progress: 0 });
          const backup = await parseBackup(await readBackupText(file), progress =>
            setState({ phase: 'validating', progress }),
          );
          setState(buildReview(backup));
        }
      } catch (error) {
        setState(
          error instanceof InvalidBackupError
            ? { phase: 'invalid', reason: error.reason }
            : { phase: 'readFailed' },
        );
      }
    },
    async confirmImport({ shouldRestoreSettings }) {
      const review = state.getState();
      if (review.phase !== 'review') {
        return;
      }
      try {
        await mergeBackup(review.backup);
        if (shouldRestoreSettings) {
          settings.update(review.backup.settings);
        }
        const { changes } = review;
        setState({ phase: 'completed', changes, hasRestoredSettings: shouldRestoreSettings });
      } catch {
        setState({ phase: 'writeFailed' });
      }
    },
    reset: () => setState({ phase: 'idle' }),
  };
}
