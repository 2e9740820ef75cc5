import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { runWrite } from '../../components/toast/showToast';
import { ToggleButton } from '../../components/ToggleButton';
import { APPEARANCES } from '../../domain/preferences';
import { useAppStore } from '../../hooks/useAppContext';
import { usePreference } from '../../hooks/useStoreState';

const APPEARANCE_ICONS = { system: 'circle-half-stroke', light: 'sun', dark: 'moon' } as const;

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useAppStore();
  const selectedAppearance = usePreference('appearance');
  return (
    <Card title={t('settings.appearance.title')}>
      <ChipGroup>
        {APPEARANCES.map(appearance => (
          <ToggleButton
            key={appearance}
            icon={APPEARANCE_ICONS[appearance]}
            label={t(`settings.appearance.${appearance}`)}
            isSelected={appearance === selectedAppearance}
            onPress={() => runWrite(() => preferences.update({ appearance }))}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
