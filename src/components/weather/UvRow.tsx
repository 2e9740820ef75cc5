import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getUvReading } from '../../domain/uv/uvLevel';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyleHook, radii } from '../../theme';
import { Typography } from '../Typography';
import { UvLevelBadge } from './UvLevelBadge';

interface UvRowProps {
  title: string;
  uv: number;
  accessibilityLabel: string;
  /** Shown between the title and the UV index. */
  children?: ReactNode;
}

/** An hour or a day with its UV index and level. */
export function UvRow({ title, uv, accessibilityLabel, children }: UvRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { index, level } = getUvReading(uv);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.container, !isLargeText && styles.row]}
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
        <View style={styles.badge}>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { minWidth: 50 },
  badge: { alignItems: 'flex-end', minWidth: 88 },
}));
