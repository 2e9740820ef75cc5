import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { SwitchRow } from '../../components/SwitchRow';
import { getDayNumber } from '../../domain/day';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppContext';
import { useDevice } from '../../hooks/useStoreState';
import { formatDate } from '../../i18n/formatDates';
import type { ImportReview } from '../../store/backup/importStore';
import { ChangeRows } from './ChangeRows';

export function ImportReviewCards({ review }: { review: ImportReview }): ReactNode {
  const { t } = useTranslation();
  const { importer } = useAppStore();
  const [shouldRestoreSettings, setShouldRestoreSettings] = useState(
    review.isSettingsRestoreSuggested,
  );
  const exportDay = getDayNumber(new Date(review.backup.exportedAt));
  const date = formatDate(exportDay, useDevice('today'), useDevice('locale'));
  useAnnouncement(t('data.import.reviewTitle'));

  return (
    <>
      <Card title={t('data.import.reviewTitle')} accessory={t('data.import.exportedOn', { date })}>
        <ChangeRows changes={review.changes} />
        <Note text={t('data.import.mergeNote')} />
      </Card>
      <Card>
        <SwitchRow
          icon="gear"
          title={t('data.import.restoreSettings')}
          subtitle={t('data.import.restoreSettingsDetail')}
          value={shouldRestoreSettings}
          onChange={setShouldRestoreSettings}
        />
      </Card>
      <Button
        label={t('data.import.confirm')}
        onPress={() => importer.confirmImport({ shouldRestoreSettings })}
      />
    </>
  );
}
