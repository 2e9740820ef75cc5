import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppStore } from '../../hooks/useAppContext';
import { useColors } from '../../theme';

/** Returns a pull-to-refresh control that reloads the weather, whatever the age of the cache. */
export function useWeatherRefreshControl(): ReactElement<RefreshControlProps> {
  const { weather } = useAppStore();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await weather.reloadWeather();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      onRefresh={handleRefresh}
    />
  );
}
