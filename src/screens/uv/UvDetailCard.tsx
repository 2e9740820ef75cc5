import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '../../components/Card';
import { UvNotes } from '../../components/weather/UvNotes';
import { UvSummary } from '../../components/weather/UvSummary';
import { WeatherSource } from '../../components/weather/WeatherSource';
import type { UvSnapshot } from '../../domain/uv/uvSnapshot';
import type { Weather } from '../../hooks/useWeather';
import { InteractiveChart } from './InteractiveChart';
import { ProtectionAdvice } from './ProtectionAdvice';

interface UvDetailCardProps {
  weather: Weather;
  snapshot: UvSnapshot;
}

export function UvDetailCard({ weather, snapshot }: UvDetailCardProps): ReactNode {
  const { t } = useTranslation();
  const [selectedTime, setSelectedTime] = useState<string>();
  const { uvDay } = weather;
  const selectedHour = uvDay?.hours.find(hour => hour.time === selectedTime);

  function getTitle(): string {
    if (selectedHour) {
      return t('uv.hourTitle', { time: weather.formatLocalTime(selectedHour.time) });
    }
    return t(uvDay ? 'uv.nowTitle' : 'uv.lastKnownTitle');
  }

  return (
    <Card title={getTitle()} accessory={weather.locationName}>
      <CardContent>
        <UvSummary uv={selectedHour?.uv ?? (uvDay ?? snapshot).currentUv} weather={weather} />
      </CardContent>
      {uvDay && (
        <>
          <InteractiveChart
            weather={weather}
            selectedHour={selectedHour}
            onSelect={setSelectedTime}
          />
          <ProtectionAdvice weather={weather} uvDay={uvDay} />
        </>
      )}
      <UvNotes weather={weather} />
      <WeatherSource snapshot={snapshot} isOffline={weather.isOffline} />
    </Card>
  );
}
