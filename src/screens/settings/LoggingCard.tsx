import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { getActiveProducts } from '../../domain/product';
import { useRecords, useSettings } from '../../hooks/useStoreState';
import { formatDetails } from '../../i18n/formatValues';

export function LoggingCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quickLogDefaults } = useSettings();
  const productsById = useRecords('productsById');

  return (
    <Card title={t('settings.logging')}>
      <LinkRow
        icon="bolt"
        title={t('settings.quickLogDefaults.title')}
        subtitle={
          formatDetails(quickLogDefaults, productsById) || t('settings.quickLogDefaults.empty')
        }
        onPress={() => navigation.navigate('QuickLogDefaults')}
      />
      <LinkRow
        icon="pump-soap"
        title={t('products.title')}
        value={`${getActiveProducts(productsById.values()).length}`}
        onPress={() => navigation.navigate('Products')}
      />
      <LinkRow
        icon="table-cells-large"
        title={t('surfaces.title')}
        subtitle={t('surfaces.summary')}
        onPress={() => navigation.navigate('Surfaces')}
      />
    </Card>
  );
}
