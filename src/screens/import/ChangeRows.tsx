import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import type { ChangeCounts } from '../../domain/merge';
import { joinDetails } from '../../i18n/formatValues';
import type { ImportChanges } from '../../store/backup/importStore';

export function ChangeRows({ changes }: { changes: ImportChanges }): ReactNode {
  const { t } = useTranslation();

  function formatCounts(counts: ChangeCounts): string {
    const parts = (['added', 'updated', 'removed'] as const).map(
      kind => counts[kind] > 0 && t(`data.import.${kind}`, { count: counts[kind] }),
    );
    return joinDetails(parts) || t('data.import.noChanges');
  }

  return (
    <>
      <ListRow
        icon="droplet"
        title={t('data.import.applications')}
        subtitle={formatCounts(changes.applications)}
      />
      <ListRow
        icon="pump-soap"
        title={t('data.import.products')}
        subtitle={formatCounts(changes.products)}
      />
    </>
  );
}
