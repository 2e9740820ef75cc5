import range from 'lodash/range';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SPF, MIN_SPF } from '../../domain/application';
import { formatSpf } from '../../i18n/formatValues';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { ToggleButton } from '../ToggleButton';
import { NumberWheel } from './Wheels';

const PRESET_SPFS = [15, 30, 50];
const INITIAL_WHEEL_SPF = 40;
const WHEEL_OPTIONS = range(MIN_SPF, MAX_SPF + 1).map(spf => ({ value: spf, label: `${spf}` }));

interface SpfCardProps {
  value: number | null;
  onChange(value: number | null): void;
}

export function SpfCard({ value, onChange }: SpfCardProps): ReactNode {
  const { t } = useTranslation();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isOtherSelected = value !== null && (isWheelOpen || !PRESET_SPFS.includes(value));

  function selectPreset(spf: number | null): void {
    setIsWheelOpen(false);
    onChange(spf);
  }

  function toggleWheel(): void {
    setIsWheelOpen(!isWheelOpen);
    onChange(value ?? INITIAL_WHEEL_SPF);
  }

  return (
    <Card title={t('application.spf')} accessory={isOtherSelected && formatSpf(value)}>
      <ChipGroup>
        {[null, ...PRESET_SPFS].map(spf => (
          <ToggleButton
            key={spf ?? 'none'}
            label={spf === null ? t('application.spfNone') : `${spf}`}
            accessibilityLabel={t('application.spfValue', { spf: spf ?? t('application.spfNone') })}
            isSelected={value === spf && !isOtherSelected}
            onPress={() => selectPreset(spf)}
          />
        ))}
        <ToggleButton
          label={t('application.spfOther')}
          accessibilityLabel={t('application.spfValue', { spf: t('application.spfOther') })}
          isSelected={isOtherSelected}
          onPress={toggleWheel}
        />
      </ChipGroup>
      {isWheelOpen && value !== null && (
        <NumberWheel
          accessibilityLabel={t('application.spfPicker')}
          options={WHEEL_OPTIONS}
          value={value}
          onChange={onChange}
        />
      )}
    </Card>
  );
}
