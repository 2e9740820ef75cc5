import type { ReactNode } from 'react';
import { Card, CardText } from '../../components/Card';
import { CountBars, type LabelledCount } from './CountBars';

const MAX_ITEM_COUNT = 5;

interface RankingCardProps {
  title: string;
  /** Most used first. */
  items: LabelledCount[];
  emptyMessage: string;
}

export function RankingCard({ title, items, emptyMessage }: RankingCardProps): ReactNode {
  return (
    <Card title={title}>
      {items.length > 0 ? (
        <CountBars items={items.slice(0, MAX_ITEM_COUNT)} />
      ) : (
        <CardText text={emptyMessage} />
      )}
    </Card>
  );
}
