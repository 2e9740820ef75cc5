import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { SheetScreen } from '../../components/layout/SheetScreen';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { runWrite } from '../../components/toast/showToast';
import { CitySearch } from '../../components/weather/CitySearch';
import { useAppStore } from '../../hooks/useAppContext';
import { formatCityArea } from '../../i18n/formatValues';
import type { RootScreenProps } from '../../navigation/routes';

export function CitiesScreen({ navigation }: RootScreenProps<'Cities'>): ReactNode {
  const { t } = useTranslation();
  const { locations } = useAppStore().weather;
  const { cities } = useStore(locations.state);

  return (
    <SheetScreen title={t('uv.cities.title')}>
      <Card>
        <CitySearch autoFocus onSelect={navigation.goBack} />
      </Card>
      {cities.length > 0 && (
        <Card title={t('uv.cities.saved')}>
          {cities.map(city => (
            <ListRow
              key={city.id}
              icon="location-dot"
              title={city.name}
              subtitle={formatCityArea(city)}
            >
              <RoundButton
                hasBorder
                icon="trash-can"
                label={t('uv.cities.remove', { name: city.name })}
                onPress={() => runWrite(() => locations.removeCity(city.id))}
              />
            </ListRow>
          ))}
        </Card>
      )}
    </SheetScreen>
  );
}
