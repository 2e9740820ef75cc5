import { type BackupErrorReason, MAX_BACKUP_MEGABYTES } from '../../domain/backup/backup';
import { i18n } from '../../i18n';

export function formatBackupError(reason: BackupErrorReason): string {
  switch (reason.code) {
    case 'tooLarge':
      return i18n.t('data.import.reasons.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
    case 'newerVersion':
      return i18n.t('data.import.reasons.newerVersion', { version: reason.version });
    case 'invalidField':
      return i18n.t('data.import.reasons.invalidField', { field: reason.field });
    case 'invalidApplication':
    case 'invalidProduct':
      return i18n.t(`data.import.reasons.${reason.code}`, {
        recordNumber: reason.recordNumber,
        field: reason.field,
      });
    default:
      return i18n.t(`data.import.reasons.${reason.code}`);
  }
}
