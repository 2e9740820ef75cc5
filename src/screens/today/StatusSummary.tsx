import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountdownRing } from '../../components/graphics/CountdownRing';
import { Logo } from '../../components/graphics/Logo';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useIsLargeText } from '../../hooks/useTextLayout';
import { formatDuration, joinSpokenParts } from '../../i18n/formatValues';
import type { StatusContent, StatusGraphic } from './statusContent';

const GRAPHIC_SIZE = 112;

function Graphic({ graphic }: { graphic: StatusGraphic }): ReactNode {
  const { t } = useTranslation();
  if (graphic.kind === 'logo') {
    return <Logo size={GRAPHIC_SIZE} />;
  }
  return (
    <CountdownRing size={GRAPHIC_SIZE} fraction={graphic.fraction}>
      {graphic.kind === 'icon' ? (
        <Icon name={graphic.icon} color="accent" size={30} />
      ) : (
        <>
          <Typography variant="cardTitle" color="onGradient" allowFontScaling={false}>
            {formatDuration(graphic.remainingMinutes, 'narrow')}
          </Typography>
          <Typography variant="caption" color="onGradientMuted" allowFontScaling={false}>
            {t('today.status.left')}
          </Typography>
        </>
      )}
    </CountdownRing>
  );
}

function DetailLines({ lines }: { lines: string[] }): ReactNode {
  return lines.map(line => (
    <Typography key={line} variant="caption" color="onGradientMuted">
      {line}
    </Typography>
  ));
}

interface StatusSummaryProps {
  content: StatusContent;
  /** A new value restarts the ring's fill animation. */
  applicationId: string | undefined;
  /** Follows the headline. At large text sizes the details follow it, so that it stays in view. */
  logButton: ReactNode;
}

export function StatusSummary({
  content,
  applicationId,
  logButton,
}: StatusSummaryProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { graphic, overline, headline, headlineVariant, details } = content;

  function getDetailsWithTimeLeft(width: 'narrow' | 'long'): string[] {
    if (graphic.kind !== 'countdown') {
      return details;
    }
    const duration = formatDuration(graphic.remainingMinutes, width);
    return [t('today.status.timeLeft', { duration }), ...details];
  }

  const spokenHeadline = overline ? `${overline} ${headline}` : headline;
  return (
    <>
      <View
        accessible
        role="summary"
        aria-label={joinSpokenParts([spokenHeadline, ...getDetailsWithTimeLeft('long')])}
        style={styles.summary}
      >
        {!isLargeText && <Graphic key={applicationId} graphic={graphic} />}
        <View style={styles.text}>
          {!!overline && (
            <Typography weight="medium" color="onGradient">
              {overline}
            </Typography>
          )}
          <Typography
            variant={headlineVariant}
            color="onGradient"
            allowFontScaling={isLargeText || headlineVariant === 'heading'}
          >
            {headline}
          </Typography>
          {!isLargeText && <DetailLines lines={details} />}
        </View>
      </View>
      {logButton}
      {isLargeText && (
        <View aria-hidden>
          <DetailLines lines={getDetailsWithTimeLeft('narrow')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: 6 },
  text: { flex: 1, gap: 1 },
});
