import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useStoreState';
import type { Weather } from '../../hooks/useWeather';
import { formatDayAndTime } from '../../i18n/formatDates';
import { Note } from '../Note';

/** Says so when the UV on screen is not today's, or its times are in another time zone. */
export function UvNotes({ weather }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const today = useDevice('today');
  const locale = useDevice('locale');

  if (weather.snapshot && !weather.uvDay) {
    const dayAndTime = formatDayAndTime(new Date(weather.snapshot.fetchedAt), today, locale);
    return <Note icon="clock-rotate-left" text={t('uv.lastKnown', { dayAndTime })} />;
  }
  return (
    weather.isOtherTimeZone && (
      <Note icon="globe" text={t('uv.otherTimeZone', { city: weather.locationName })} />
    )
  );
}
