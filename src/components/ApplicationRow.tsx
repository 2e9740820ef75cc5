import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '../domain/application';
import { useDevice, useRecords } from '../hooks/useStoreState';
import { formatTime } from '../i18n/formatDates';
import { formatDetails } from '../i18n/formatValues';
import { useColors } from '../theme';
import { Icon } from './Icon';
import { LinkRow } from './LinkRow';

export function ApplicationRow({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const locale = useDevice('locale');
  const productsById = useRecords('productsById');
  const { id, appliedAt, source, note } = application;

  return (
    <LinkRow
      accentColor={colors.primary}
      title={formatTime(new Date(appliedAt), locale)}
      subtitle={formatDetails(application, productsById) || t('application.quickLog')}
      value={source === 'app' ? undefined : t(`application.sourceNames.${source}`)}
      spokenDetail={note && t('application.hasNote')}
      onPress={() => navigation.navigate('ApplicationForm', { applicationId: id })}
    >
      {note !== '' && <Icon name="note-sticky" size={13} />}
    </LinkRow>
  );
}
