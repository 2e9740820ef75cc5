import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useTextLayout';
import { radii, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

const TONES = {
  warning: { background: 'warningContainer', content: 'warning' },
  overlay: { background: 'gradientOverlay', content: 'onGradient' },
} as const;

export interface BannerAction {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title: string;
  message?: string;
  action?: BannerAction;
}

/** A notice, with the action that resolves it. */
export function Banner({
  tone = 'warning',
  icon = 'triangle-exclamation',
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const { background, content } = TONES[tone];
  const backgroundColor = useColors()[background];
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.banner, { backgroundColor }, isLargeText && styles.stacked]}>
      <Icon name={icon} color={content} />
      <View style={isLargeText ? styles.stackedText : styles.text}>
        <Typography variant="label" color={content}>
          {title}
        </Typography>
        {!!message && (
          <Typography variant="caption" color={content}>
            {message}
          </Typography>
        )}
      </View>
      {action && (
        <TextButton
          isUnderlined
          color={content}
          label={action.label}
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.row,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 4, paddingVertical: 14 },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
