import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { Note } from '../../components/Note';
import { ProgressBar } from '../../components/ProgressBar';
import {
  buildInsights,
  type LoggingRate,
  MIN_LOGGED_DAYS_FOR_INSIGHTS,
} from '../../domain/insights';
import { useHistory } from '../../hooks/useHistory';
import { useDevice, useRecords } from '../../hooks/useStoreState';
import { TimeOfDayCard, WeekdayCard } from './DistributionCards';
import { RankingCard } from './RankingCard';
import { SummaryCard } from './SummaryCard';
import { YearHeatmap } from './YearHeatmap';

/** The summary falls back to a longer period when this one has no log. */
const SUMMARY_PERIOD_DAYS = 30;

function InsufficientDataCard({ loggedDayCount }: { loggedDayCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon="seedling"
        title={t('insights.emptyTitle')}
        message={t('insights.emptyMessage', { count: MIN_LOGGED_DAYS_FOR_INSIGHTS })}
      >
        <ProgressBar
          label={t('insights.daysLogged')}
          valueText={t('insights.rate', {
            logged: loggedDayCount,
            count: MIN_LOGGED_DAYS_FOR_INSIGHTS,
          })}
          fraction={loggedDayCount / MIN_LOGGED_DAYS_FOR_INSIGHTS}
        />
      </EmptyState>
    </Card>
  );
}

function RatesCard({ rates }: { rates: LoggingRate[] }): ReactNode {
  const { t } = useTranslation();
  const hasPartialPeriod = rates.some(rate => rate.eligibleDayCount < rate.periodDays);
  return (
    <Card title={t('insights.daysLogged')}>
      <CardContent>
        {rates.map(({ periodDays, loggedDayCount, eligibleDayCount }) => (
          <ProgressBar
            key={periodDays}
            label={t('insights.period', { count: periodDays })}
            valueText={t('insights.rate', { logged: loggedDayCount, count: eligibleDayCount })}
            fraction={loggedDayCount / eligibleDayCount}
          />
        ))}
      </CardContent>
      {hasPartialPeriod && <Note text={t('insights.rateNote')} />}
    </Card>
  );
}

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const productsById = useRecords('productsById');
  const insights = buildInsights(useHistory(), useDevice('today'));
  const summaryRate = insights.rates.find(
    rate => rate.periodDays >= SUMMARY_PERIOD_DAYS && rate.loggedDayCount > 0,
  );
  const productCounts = insights.productIdCounts.flatMap(({ value, count }) => {
    const product = productsById.get(value);
    return product ? { label: product.name, count } : [];
  });
  const areaCounts = insights.areaCounts.map(({ value, count }) => ({
    label: t(`application.areaNames.${value}`),
    count,
  }));

  return (
    <StackScreen title={t('insights.title')}>
      {insights.loggedDayCount < MIN_LOGGED_DAYS_FOR_INSIGHTS ? (
        <InsufficientDataCard loggedDayCount={insights.loggedDayCount} />
      ) : (
        <>
          {summaryRate && <SummaryCard rate={summaryRate} />}
          <RatesCard rates={insights.rates} />
          <Card
            title={t('insights.year')}
            accessory={t('common.applicationCount', { count: insights.applicationCount })}
          >
            <YearHeatmap monthCounts={insights.loggedDaysByMonth} />
          </Card>
          <WeekdayCard countsByWeekday={insights.countsByWeekday} />
          <TimeOfDayCard countsByHour={insights.countsByHour} />
          <RankingCard
            title={t('insights.topProducts')}
            items={productCounts}
            emptyMessage={t('insights.noProducts')}
          />
          <RankingCard
            title={t('insights.topAreas')}
            items={areaCounts}
            emptyMessage={t('insights.noAreas')}
          />
        </>
      )}
    </StackScreen>
  );
}
