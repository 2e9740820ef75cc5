import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CountdownRing } from '../../components/graphics/CountdownRing';
import { Logo } from '../../components/graphics/Logo';
import { Icon, type IconName } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { getClockTimeDate } from '../../domain/clockTime';
import { useDevice } from '../../hooks/useStoreState';
import { formatTime } from '../../i18n/formatDates';
import { formatDuration } from '../../i18n/formatValues';
import { type ColorName, createStyleHook, gradients, radii, useColors } from '../../theme';

const COMPACT_WINDOW_HEIGHT = 820;
const COMPACT_GRAPHIC_SIZE = 120;
const GRAPHIC_SIZE = 190;

function useGraphicSize(compactSize = COMPACT_GRAPHIC_SIZE): number {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? compactSize : GRAPHIC_SIZE;
}

interface LabelProps {
  text: string;
  icon?: IconName;
  background: ColorName;
  color: ColorName;
}

/** A drawing of a pill. It is not a control. */
function Label({ text, icon, background, color }: LabelProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.label, { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <Typography allowFontScaling={false} variant="label" weight="semibold" color={color}>
        {text}
      </Typography>
    </View>
  );
}

export function IconIllustration({
  icon,
  compactSize,
}: {
  icon: IconName;
  compactSize?: number;
}): ReactNode {
  const size = useGraphicSize(compactSize);
  return (
    <CountdownRing size={size} fraction={1}>
      <Icon name={icon} color="onGradient" size={size * 0.3} />
    </CountdownRing>
  );
}

export function LoggingIllustration(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useGraphicSize();
  return (
    <>
      <Logo size={size * 1.2} />
      <View style={styles.logButton}>
        <Label icon="droplet" text={t('today.log')} background="accent" color="onAccent" />
        <View style={styles.pointer}>
          <Icon name="hand-pointer" color="onGradient" size={40} />
        </View>
      </View>
    </>
  );
}

export function RemindersIllustration(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useGraphicSize();
  const time = formatTime(getClockTimeDate('10:30'), useDevice('locale'));
  return (
    <>
      <CountdownRing size={size} fraction={2 / 3}>
        <Typography
          allowFontScaling={false}
          variant={size > COMPACT_GRAPHIC_SIZE ? 'title' : 'cardTitle'}
          color="onGradient"
        >
          {formatDuration(80, 'narrow')}
        </Typography>
        <Typography allowFontScaling={false} variant="caption" color="onGradientMuted">
          {t('today.status.left')}
        </Typography>
      </CountdownRing>
      <View style={styles.notification}>
        <View style={styles.row}>
          <View style={styles.appIcon}>
            <Logo size={30} />
          </View>
          <View style={styles.notificationText}>
            <Typography allowFontScaling={false} weight="semibold">
              {t('reminders.reapply.title')}
            </Typography>
            <Typography allowFontScaling={false} variant="caption" color="mutedForeground">
              {t('reminders.reapply.body', { time })}
            </Typography>
          </View>
        </View>
        <View style={styles.row}>
          <Label text={t('reminders.actions.log')} background="primary" color="onPrimary" />
          <Label
            text={t('reminders.actions.snooze')}
            background="primaryContainer"
            color="primary"
          />
        </View>
      </View>
    </>
  );
}

export function PrivacyIllustration(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <IconIllustration icon="lock" />
      <View style={styles.labels}>
        {(['noAccount', 'noAds', 'noAnalytics'] as const).map(key => (
          <Label
            key={key}
            text={t(`onboarding.privacy.${key}`)}
            background="gradientOverlay"
            color="onGradient"
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  label: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 11,
    borderRadius: radii.pill,
  },
  logButton: { width: 220, height: 52, marginBottom: 12 },
  pointer: { position: 'absolute', right: 0, bottom: -24 },
  notification: {
    alignSelf: 'stretch',
    gap: 10,
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: colors.secondaryBackground,
  },
  notificationText: { flex: 1 },
  appIcon: { padding: 5, borderRadius: 10, backgroundColor: gradients.active[0] },
}));
