import { subMinutes } from 'date-fns/subMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/form/FieldError';
import { PickerRow } from '../../components/form/PickerRow';
import { DateTimeWheel } from '../../components/form/Wheels';
import { useServices } from '../../hooks/useAppContext';
import { useDevice } from '../../hooks/useStoreState';
import { formatDayAndTime } from '../../i18n/formatDates';

const SHORTCUT_MINUTES = [15, 30, 60];

interface TimeCardProps {
  value: Date;
  errorMessage: string | undefined;
  onChange(value: Date): void;
}

export function TimeCard({ value, errorMessage, onChange }: TimeCardProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const valueText = formatDayAndTime(value, useDevice('today'), useDevice('locale'));

  return (
    <Card>
      <PickerRow
        icon="clock"
        title={t('application.time')}
        valueText={valueText}
        isInvalid={errorMessage !== undefined}
      >
        <DateTimeWheel
          mode="datetime"
          accessibilityLabel={t('application.time')}
          value={value}
          onChange={onChange}
        />
      </PickerRow>
      <FieldError message={errorMessage} />
      <View style={styles.shortcuts}>
        {SHORTCUT_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            label={t('application.minutesAgo', { count: minutes })}
            style={styles.shortcut}
            onPress={() => onChange(subMinutes(clock.getNow(), minutes))}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  shortcut: { flexGrow: 1, paddingHorizontal: 8 },
});
