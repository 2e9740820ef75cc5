import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { useIsLargeText } from '../../hooks/useTextLayout';
import { useDevice } from '../../hooks/useStoreState';
import { formatFullDate } from '../../i18n/formatDates';
import { StreakChip } from './StreakChip';

/** At large text sizes it shows only the title, which keeps the Log button on the first screen. */
export function TodayHeader(): ReactNode {
  const { t } = useTranslation();
  const today = useDevice('today');
  const locale = useDevice('locale');
  return useIsLargeText() ? (
    <LargeTitle title={t('today.title')} />
  ) : (
    <LargeTitle
      title={t('today.title')}
      overline={formatFullDate(today, today, locale)}
      accessory={<StreakChip />}
    />
  );
}
