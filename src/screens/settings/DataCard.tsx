import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { SyncControls } from '../../components/SyncControls';
import { useExportHandlers } from '../../components/useExportHandlers';
import { getDayNumber } from '../../domain/day';
import { useDevice, usePreference } from '../../hooks/useStoreState';
import { formatDate } from '../../i18n/formatDates';

export function DataCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exporter = useExportHandlers();
  const isSyncEnabled = usePreference('syncEnabled');
  const lastExportAt = usePreference('lastExportAt');
  const today = useDevice('today');
  const locale = useDevice('locale');
  const date = lastExportAt && formatDate(getDayNumber(new Date(lastExportAt)), today, locale);

  return (
    <Card title={t('data.title')} accessory={t(isSyncEnabled ? 'data.inCloud' : 'data.onDevice')}>
      <SyncControls />
      <LinkRow
        icon="arrow-up-from-bracket"
        title={t('data.export.backup')}
        subtitle={date ? t('data.export.last', { date }) : t('data.export.never')}
        onPress={exporter.exportBackup}
      />
      <LinkRow
        icon="file-import"
        title={t('data.import.title')}
        onPress={() => navigation.navigate('Import')}
      />
      <LinkRow
        icon="table"
        title={t('data.export.csv')}
        subtitle={t('data.export.csvDetail')}
        onPress={exporter.exportCsv}
      />
    </Card>
  );
}
