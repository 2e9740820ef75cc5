import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useOpenSettingsAction } from '../../components/useOpenSettingsAction';
import { CitySearch } from '../../components/weather/CitySearch';
import { useAppStore } from '../../hooks/useAppContext';
import type { LocationFailure } from '../../services/LocationProvider';

export function LocationFailureCard({ failure }: { failure: LocationFailure }): ReactNode {
  const { t } = useTranslation();
  const { weather } = useAppStore();
  const openSettingsAction = useOpenSettingsAction();
  const actions = {
    locationDenied: openSettingsAction,
    locationUnavailable: { label: t('common.retry'), onPress: weather.reloadWeather },
  };

  return (
    <Card title={t('uv.location.chooseCityInstead')}>
      <Banner
        icon="location-crosshairs"
        title={t(`uv.location.${failure}`)}
        action={actions[failure]}
      />
      <CitySearch />
    </Card>
  );
}
