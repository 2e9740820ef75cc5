import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useWeatherRefreshControl } from '../../components/weather/useWeatherRefreshControl';
import { useIsLargeText } from '../../hooks/useTextLayout';
import { ForecastCard } from './ForecastCard';
import { ProblemBanners } from './ProblemBanners';
import { StatusCard } from './StatusCard';
import { StreakChip } from './StreakChip';
import { TimelineCard } from './TimelineCard';
import { TodayHeader } from './TodayHeader';
import { UvCard } from './UvCard';

export function TodayScreen(): ReactNode {
  const refreshControl = useWeatherRefreshControl();
  const isLargeText = useIsLargeText();
  return (
    <Screen>
      <ScreenScrollView refreshControl={refreshControl}>
        <TodayHeader />
        <StatusCard />
        {isLargeText && <StreakChip />}
        <ProblemBanners />
        <UvCard />
        <TimelineCard />
        <ForecastCard />
      </ScreenScrollView>
    </Screen>
  );
}
