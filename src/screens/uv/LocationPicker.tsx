import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { runWrite } from '../../components/toast/showToast';
import { ToggleButton } from '../../components/ToggleButton';
import type { SavedCity } from '../../domain/cities/city';
import type { UvLocation } from '../../domain/uv/uvLocation';
import { useAppStore } from '../../hooks/useAppContext';

/** Adds the region when another saved city has the same name. */
function formatCityLabel(city: SavedCity, cities: SavedCity[]): string {
  const isAmbiguous = cities.some(other => other !== city && other.name === city.name);
  return isAmbiguous ? `${city.name}, ${city.region || city.country}` : city.name;
}

export function LocationPicker({ location }: { location: UvLocation }): ReactNode {
  const { t } = useTranslation();
  const { locations } = useAppStore().weather;
  const { cities } = useStore(locations.state);

  return (
    <View style={styles.options}>
      <ToggleButton
        icon="location-arrow"
        label={t('uv.location.current')}
        isSelected={location.city === null}
        onPress={() => runWrite(locations.selectCurrentLocation)}
      />
      {cities.map(city => (
        <ToggleButton
          key={city.id}
          label={formatCityLabel(city, cities)}
          isSelected={city.id === location.key}
          onPress={() => runWrite(() => locations.selectCity(city))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
