import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { getCurrentStreak, getLongestStreak } from '../../domain/streak';
import { useHistory } from '../../hooks/useHistory';
import { useIsLargeText } from '../../hooks/useTextLayout';
import { useDevice } from '../../hooks/useStoreState';
import { CARD_GAP, CARD_PADDING } from '../../theme';

interface StreakTileProps {
  label: string;
  dayCount: number;
  icon: ReactNode;
}

function StreakTile({ label, dayCount, icon }: StreakTileProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const value = t('common.dayCount', { count: dayCount });
  return (
    <Card style={!isLargeText && styles.tile}>
      <View accessible aria-label={`${label}, ${value}`} style={styles.content}>
        <View style={styles.valueRow}>
          <Typography variant="heading">{value}</Typography>
          {icon}
        </View>
        <Typography variant="caption" color="mutedForeground">
          {label}
        </Typography>
      </View>
    </Card>
  );
}

export function StreakTiles(): ReactNode {
  const { t } = useTranslation();
  const history = useHistory();
  const today = useDevice('today');
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      <StreakTile
        label={t('history.currentStreak')}
        dayCount={getCurrentStreak(history, today)}
        icon={<Icon name="fire" color="streak" size={16} />}
      />
      <StreakTile
        label={t('history.longestStreak')}
        dayCount={getLongestStreak(history)}
        icon={<Icon name="trophy" color="highlight" size={16} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  tile: { flex: 1 },
  content: { paddingHorizontal: CARD_PADDING, paddingVertical: 4 },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
