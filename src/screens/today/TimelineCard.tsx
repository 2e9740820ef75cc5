import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationRow } from '../../components/ApplicationRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Entrance } from '../../components/Entrance';
import { useRecords } from '../../hooks/useStoreState';

export function TimelineCard(): ReactNode {
  const { t } = useTranslation();
  const applications = useRecords('todayApplications');
  const count = applications.length;

  return (
    <Card
      title={t('today.timeline.title')}
      accessory={count > 0 && t('common.applicationCount', { count })}
    >
      {count === 0 && <EmptyState icon="droplet" message={t('today.timeline.empty')} />}
      {applications.map(application => (
        <Entrance key={application.id}>
          <ApplicationRow application={application} />
        </Entrance>
      ))}
    </Card>
  );
}
