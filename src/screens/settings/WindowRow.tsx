import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/form/FieldError';
import { ValueButton } from '../../components/form/PickerRow';
import { ClockTimeWheel } from '../../components/form/Wheels';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { type ClockTime, getClockTimeDate } from '../../domain/clockTime';
import { isValidWindow, type ReminderWindow } from '../../domain/settings';
import { useDevice } from '../../hooks/useStoreState';
import { formatTime } from '../../i18n/formatDates';

type WindowField = keyof ReminderWindow;

interface WindowRowProps {
  savedWindow: ReminderWindow;
  /** Called only with a valid window. An invalid one stays on screen with its error. */
  onChange(window: ReminderWindow): void;
}

export function WindowRow({ savedWindow, onChange }: WindowRowProps): ReactNode {
  const { t } = useTranslation();
  const locale = useDevice('locale');
  const [expandedField, setExpandedField] = useState<WindowField | null>(null);
  const [invalidWindow, setInvalidWindow] = useState<ReminderWindow | null>(null);
  const shownWindow = invalidWindow ?? savedWindow;

  function changeField(field: WindowField, value: ClockTime): void {
    const { windowStart, windowEnd } = shownWindow;
    const nextWindow = { windowStart, windowEnd, [field]: value };
    if (isValidWindow(nextWindow)) {
      setInvalidWindow(null);
      onChange(nextWindow);
    } else {
      setInvalidWindow(nextWindow);
    }
  }

  function renderValue(field: WindowField): ReactNode {
    return (
      <ValueButton
        name={t(`settings.reapply.${field}`)}
        valueText={formatTime(getClockTimeDate(shownWindow[field]), locale)}
        isExpanded={expandedField === field}
        isInvalid={invalidWindow !== null}
        onPress={() => setExpandedField(expandedField === field ? null : field)}
      />
    );
  }

  return (
    <>
      <ListRow title={t('settings.reapply.hours')}>
        {renderValue('windowStart')}
        <Typography variant="caption" color="mutedForeground">
          {t('settings.reapply.to')}
        </Typography>
        {renderValue('windowEnd')}
      </ListRow>
      {expandedField && (
        <ClockTimeWheel
          key={expandedField}
          accessibilityLabel={t(`settings.reapply.${expandedField}`)}
          value={shownWindow[expandedField]}
          onChange={value => changeField(expandedField, value)}
        />
      )}
      <FieldError message={invalidWindow ? t('settings.reapply.invalidWindow') : undefined} />
    </>
  );
}
