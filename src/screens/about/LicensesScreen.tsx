import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import licenses from '../../../assets/licenses.json';
import { Card } from '../../components/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { LinkRow } from '../../components/LinkRow';
import type { RootScreenProps } from '../../navigation/routes';

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.licenses')}>
      <Card>
        {licenses.map(({ name, license, text }) => (
          <LinkRow
            key={name}
            title={name}
            subtitle={license}
            onPress={() => navigation.navigate('License', { name, text })}
          />
        ))}
      </Card>
    </StackScreen>
  );
}
