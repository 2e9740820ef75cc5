import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppContext';
import { useDevice } from '../../hooks/useStoreState';
import type { Weather } from '../../hooks/useWeather';
import { isLocationFailure } from '../../services/LocationProvider';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Skeleton } from '../Skeleton';
import { runWrite } from '../toast/showToast';

function ActionRow({
  actions,
}: {
  actions: { icon: IconName; label: string; onPress(): void }[];
}): ReactNode {
  return (
    <View style={styles.actions}>
      {actions.map(action => (
        <Button
          key={action.label}
          variant="secondary"
          size="small"
          style={styles.action}
          {...action}
        />
      ))}
    </View>
  );
}

interface UvPlaceholderProps {
  weather: Weather | null;
  size: 'compact' | 'detailed';
}

/** Stands in for UV that is not chosen yet, loading or unavailable. */
export function UvPlaceholder({ weather, size }: UvPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locations, reloadWeather } = useAppStore().weather;
  const isOnline = useDevice('isOnline');
  const openCities = (): void => navigation.navigate('Cities');

  if (!weather) {
    const title = t('uv.location.promptTitle');
    const message = t('uv.location.promptMessage');
    return (
      <>
        {size === 'compact' ? (
          <ListRow icon="cloud-sun" title={title} subtitle={message} />
        ) : (
          <EmptyState icon="cloud-sun" title={title} message={message} />
        )}
        <ActionRow
          actions={[
            {
              icon: 'location-arrow',
              label: t('uv.location.useCurrent'),
              onPress: () => runWrite(locations.selectCurrentLocation),
            },
            { icon: 'magnifying-glass', label: t('uv.location.chooseCity'), onPress: openCities },
          ]}
        />
      </>
    );
  }
  if (weather.isLoading || !weather.failure) {
    return (
      <Skeleton
        label={t('uv.loading')}
        blocks={[
          { height: 44, width: '45%' },
          { height: size === 'compact' ? 112 : 280 },
          { height: 18, width: '70%' },
        ]}
      />
    );
  }
  if (isLocationFailure(weather.failure)) {
    const label = t('uv.location.chooseCityInstead');
    return (
      <EmptyState
        isWarning
        icon="location-crosshairs"
        message={t(`uv.location.${weather.failure}`)}
      >
        <ActionRow actions={[{ icon: 'magnifying-glass', label, onPress: openCities }]} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      isWarning
      icon="cloud"
      title={t('uv.unavailable.title')}
      message={t(isOnline ? 'uv.unavailable.failed' : 'uv.unavailable.offline')}
    >
      <ActionRow
        actions={[{ icon: 'rotate-right', label: t('common.retry'), onPress: reloadWeather }]}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexShrink: 1 },
});
