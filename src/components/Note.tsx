import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useTextLayout';
import { CARD_PADDING } from '../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface NoteProps {
  text: string;
  icon?: IconName;
  color?: 'mutedForeground' | 'error';
}

/** A short explanation beside the control that it concerns. */
export function Note({
  text,
  icon = 'circle-info',
  color = 'mutedForeground',
}: NoteProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.note}>
      {!isLargeText && <Icon name={icon} color={color} />}
      <Typography variant="caption" color={color}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 4,
  },
});
