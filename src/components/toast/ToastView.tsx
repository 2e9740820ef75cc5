import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/useAppContext';
import { useIsLargeText } from '../../hooks/useTextLayout';
import { useDevice } from '../../hooks/useStoreState';
import { createStyleHook, MIN_TOUCH_SIZE, radii, SCREEN_PADDING } from '../../theme';
import { Entrance } from '../Entrance';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';
import { Typography } from '../Typography';
import type { ToastContent } from './showToast';

interface ToastViewProps {
  content: ToastContent;
  onHide(): void;
}

export function ToastView({ content, onHide }: ToastViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accessibility } = useServices();
  const isLargeText = useIsLargeText();
  const isScreenReaderEnabled = useDevice('isScreenReaderEnabled');
  const messageRef = useRef<View>(null);

  useEffect(() => {
    if (content.actions && messageRef.current) {
      accessibility.focusElement(messageRef.current);
    } else {
      accessibility.announceMessage(content.message);
    }
  }, [accessibility, content]);

  return (
    <Entrance startOffset={16} style={styles.toast}>
      <View accessible role="alert" ref={messageRef} style={styles.message}>
        {!isLargeText && <Icon name={content.icon} color="background" size={16} />}
        <Typography variant="label" color="background">
          {content.message}
        </Typography>
      </View>
      <View style={[styles.actions, isLargeText && styles.largeActions]}>
        {content.actions?.map(({ label, onPress }) => (
          <TextButton
            key={label}
            color="background"
            label={label}
            onPress={() => {
              onHide();
              onPress();
            }}
          />
        ))}
        {isScreenReaderEnabled && (
          <TextButton color="background" label={t('common.dismiss')} onPress={() => onHide()} />
        )}
      </View>
    </Entrance>
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: 18,
    paddingVertical: 5,
    borderRadius: radii.statusCard,
    backgroundColor: colors.foreground,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  largeActions: { width: '100%', columnGap: 32 },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
  },
}));
