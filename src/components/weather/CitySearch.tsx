import { type ReactNode, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import type { City } from '../../domain/cities/city';
import type { CityList } from '../../domain/cities/cityList';
import { searchCities } from '../../domain/cities/searchCities';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { formatCityArea } from '../../i18n/formatValues';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../form/SearchField';
import { LinkRow } from '../LinkRow';
import { Note } from '../Note';
import { runWrite } from '../toast/showToast';

/** Returns null while the list loads. It is part of the app, so a failure is a program error. */
function useCityList(): CityList | null {
  const { loadCityList } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [cityList, setCityList] = useState<CityList | null>(null);
  useEffect(() => {
    loadCityList().then(setCityList, showBoundary);
  }, [loadCityList, showBoundary]);
  return cityList;
}

interface CitySearchProps {
  autoFocus?: boolean;
  /** Called after a result was saved and selected. */
  onSelect?: () => void;
}

export function CitySearch({ autoFocus = false, onSelect }: CitySearchProps): ReactNode {
  const { t } = useTranslation();
  const { locations } = useAppStore().weather;
  const cityList = useCityList();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const cities = useMemo(() => cityList && searchCities(cityList, query), [cityList, query]);
  const hasNoMatch = query !== '' && cities?.length === 0;
  useAnnouncement(hasNoMatch ? t('uv.cities.noMatchTitle') : undefined);

  function selectCity(city: City): void {
    locations.selectCity(city);
    onSelect?.();
  }

  return (
    <>
      <SearchField
        label={t('uv.cities.search')}
        autoFocus={autoFocus}
        value={text}
        onChange={setText}
      />
      {cities?.map((city, index) => (
        <LinkRow
          key={index}
          icon="location-dot"
          trailingIcon="plus"
          title={city.name}
          subtitle={formatCityArea(city)}
          onPress={() => runWrite(() => selectCity(city))}
        />
      ))}
      {hasNoMatch && (
        <EmptyState
          icon="magnifying-glass"
          title={t('uv.cities.noMatchTitle')}
          message={t('uv.cities.noMatchMessage')}
        />
      )}
      <Note text={t('uv.cities.hint')} />
    </>
  );
}
