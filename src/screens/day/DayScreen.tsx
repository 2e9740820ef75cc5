import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationRow } from '../../components/ApplicationRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { canAddToDay } from '../../domain/application';
import { useHistory } from '../../hooks/useHistory';
import { useDevice } from '../../hooks/useStoreState';
import { formatRelativeDay } from '../../i18n/formatDates';
import type { RootScreenProps } from '../../navigation/routes';

export function DayScreen({ navigation, route }: RootScreenProps<'Day'>): ReactNode {
  const { day } = route.params;
  const { t } = useTranslation();
  const today = useDevice('today');
  const locale = useDevice('locale');
  const applications = useHistory().getApplications(day);

  return (
    <StackScreen title={formatRelativeDay(day, today, locale)}>
      <Card
        title={t('history.dayTimeline')}
        accessory={t('common.applicationCount', { count: applications.length })}
      >
        {applications.length === 0 && <EmptyState icon="droplet" message={t('history.emptyDay')} />}
        {applications.map(application => (
          <ApplicationRow key={application.id} application={application} />
        ))}
      </Card>
      {canAddToDay(day, today) && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('history.addToDay')}
          onPress={() => navigation.navigate('ApplicationForm', { day })}
        />
      )}
    </StackScreen>
  );
}
