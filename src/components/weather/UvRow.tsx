import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getUvReading } from '../../domain/uv/uvLevel';
import { useIsLargeText, useIsNarrowLayout } from '../../hooks/useTextLayout';
import { createStyleHook, radii } from '../../theme';
import { Typography } from '../Typography';
import { UvLevelBadge } from './UvLevelBadge';

const BADGE_COLUMN_WIDTH = 88;

interface UvRowProps {
  title: string;
  uv: number;
  accessibilityLabel: string;
  isCurrent?: boolean;
  /** Shown between the title and the UV index. */
  children?: ReactNode;
}

/** An hour or a day with its UV index and level. */
export function UvRow({
  title,
  uv,
  accessibilityLabel,
  isCurrent = false,
  children,
}: UvRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowLayout = useIsNarrowLayout();
  const isStacked = children ? isNarrowLayout : isLargeText;
  const { fontScale } = useWindowDimensions();
  const { index, level } = getUvReading(uv);

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.container, !isStacked && styles.row, isCurrent && styles.current]}
    >
      <View style={styles.group}>
        <Typography weight="medium" style={styles.title}>
          {title}
        </Typography>
        {children}
      </View>
      <View style={styles.group}>
        <Typography variant="label" weight="semibold">
          {t('uv.index', { index })}
        </Typography>
        <View style={!isStacked && [styles.badge, { minWidth: BADGE_COLUMN_WIDTH * fontScale }]}>
          <UvLevelBadge level={level} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    gap: 4,
    padding: 12,
    borderRadius: radii.row,
    backgroundColor: colors.tertiaryBackground,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { minWidth: 50 },
  badge: { alignItems: 'flex-end' },
  current: { backgroundColor: colors.primaryContainer },
}));
