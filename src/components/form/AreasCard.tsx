import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BODY_AREAS, type BodyArea } from '../../domain/application';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { ToggleButton } from '../ToggleButton';

interface AreasCardProps {
  value: BodyArea[];
  onChange(value: BodyArea[]): void;
}

export function AreasCard({ value, onChange }: AreasCardProps): ReactNode {
  const { t } = useTranslation();

  function toggleArea(toggledArea: BodyArea): void {
    onChange(
      BODY_AREAS.filter(area =>
        area === toggledArea ? !value.includes(area) : value.includes(area),
      ),
    );
  }

  return (
    <Card
      title={t('application.areas')}
      accessory={value.length > 0 && t('application.selectedCount', { count: value.length })}
    >
      <ChipGroup>
        {BODY_AREAS.map(area => (
          <ToggleButton
            key={area}
            role="checkbox"
            label={t(`application.areaNames.${area}`)}
            isSelected={value.includes(area)}
            onPress={() => toggleArea(area)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
