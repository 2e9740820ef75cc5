import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationRow } from '../../components/ApplicationRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Entrance } from '../../components/Entrance';
import { useRecords } from '../../hooks/useStoreState';
import { useWeather } from '../../hooks/useWeather';
import { CompactChart } from './CompactChart';

/** The application track, shown here while the UV card has no curve to draw it under. */
function TrackWithoutUv(): ReactNode {
  return useWeather()?.uvDay ? null : <CompactChart weather={null} />;
}

export function TimelineCard(): ReactNode {
  const { t } = useTranslation();
  const applications = useRecords('todayApplications');
  const count = applications.length;

  return (
    <Card
      title={t('today.timeline.title')}
      accessory={count > 0 && t('common.applicationCount', { count })}
    >
      {count === 0 ? (
        <EmptyState icon="droplet" message={t('today.timeline.empty')} />
      ) : (
        <TrackWithoutUv />
      )}
      {applications.map(application => (
        <Entrance key={application.id}>
          <ApplicationRow application={application} />
        </Entrance>
      ))}
    </Card>
  );
}
