import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardText } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { UvDay } from '../../domain/uv/uvDay';
import { getAdviceTier, getUvReading } from '../../domain/uv/uvLevel';
import { useIsLargeText } from '../../hooks/useTextLayout';
import type { Weather } from '../../hooks/useWeather';
import { uvLevelColors } from '../../theme';

interface ProtectionAdviceProps {
  weather: Weather;
  uvDay: UvDay;
}

/** The hours in which protection is advised, and the advice for the current level. */
export function ProtectionAdvice({ weather, uvDay }: ProtectionAdviceProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { protectionRange, currentUv } = uvDay;
  const peak = getUvReading(uvDay.peak.uv);
  const adviceKey = getUvReading(currentUv).index === 0 ? 'zeroUv' : getAdviceTier(currentUv);

  return (
    <>
      {protectionRange && (
        <ListRow
          accentColor={uvLevelColors[peak.level]}
          title={t('common.timeRange', {
            start: weather.formatLocalTime(protectionRange.start),
            end: weather.formatLocalTime(protectionRange.end),
          })}
          subtitle={t('uv.protectionAdvised')}
        >
          {!isLargeText && <Icon name="umbrella-beach" color="primary" size={16} />}
        </ListRow>
      )}
      {peak.level === 'low' && (
        <ListRow
          accentColor={uvLevelColors.low}
          title={t(peak.index === 0 ? 'uv.noUv' : 'uv.lowAllDay')}
        />
      )}
      {peak.index > 0 && <CardText text={t(`uv.advice.${adviceKey}`)} />}
    </>
  );
}
