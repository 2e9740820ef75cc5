import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardContent } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';

export interface LabelledCount {
  label: string;
  count: number;
}

/** Horizontal bars of application counts, scaled to the largest. */
export function CountBars({ items }: { items: LabelledCount[] }): ReactNode {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...items.map(item => item.count));
  return (
    <CardContent>
      {items.map(({ label, count }, index) => (
        <ProgressBar
          key={index}
          label={label}
          valueText={t('common.applicationCount', { count })}
          fraction={count / maxCount}
        />
      ))}
    </CardContent>
  );
}
