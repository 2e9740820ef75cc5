import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UvLevel } from '../../domain/uv/uvLevel';
import { radii, uvLevelColors } from '../../theme';
import { Typography } from '../Typography';

export function UvLevelBadge({ level }: { level: UvLevel }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.badge, { backgroundColor: uvLevelColors[level] }]}>
      <Typography variant="caption" weight="semibold" color="onUvLevel">
        {t(`uv.levels.${level}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 11, paddingVertical: 4, borderRadius: radii.pill },
});
