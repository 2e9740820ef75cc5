import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { StackScreen } from '../../components/layout/StackScreen';

const SURFACES = [
  { name: 'widget', icon: 'table-cells-large' },
  { name: 'lockScreen', icon: 'lock' },
  { name: 'watch', icon: 'clock' },
  { name: 'shortcuts', icon: 'wand-magic-sparkles' },
] as const;

export function SurfacesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('surfaces.title')}>
      <Card title={t('surfaces.summary')}>
        {SURFACES.map(({ name, icon }) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`surfaces.${name}.title`)}
            text={t(`surfaces.${name}.steps`)}
          />
        ))}
      </Card>
    </StackScreen>
  );
}
