import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardText } from '../../components/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import type { RootScreenProps } from '../../navigation/routes';

export function LicenseScreen({ route }: RootScreenProps<'License'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.license')}>
      <Card title={route.params.name}>
        <CardText text={route.params.text} />
      </Card>
    </StackScreen>
  );
}
