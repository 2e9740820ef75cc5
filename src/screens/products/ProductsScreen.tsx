import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { LinkRow } from '../../components/LinkRow';
import { getProductRowProps } from '../../components/productRowProps';
import { getActiveProducts } from '../../domain/product';
import { useServices } from '../../hooks/useAppContext';
import { useRecords } from '../../hooks/useStoreState';
import type { RootScreenProps } from '../../navigation/routes';

export function ProductsScreen({ navigation }: RootScreenProps<'Products'>): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const products = getActiveProducts(useRecords('productsById').values());

  return (
    <StackScreen title={t('products.title')}>
      {products.length === 0 ? (
        <Card>
          <EmptyState
            icon="pump-soap"
            title={t('products.emptyTitle')}
            message={t('products.emptyMessage')}
          />
        </Card>
      ) : (
        <Card
          title={t('products.listTitle')}
          accessory={t('products.count', { count: products.length })}
        >
          {products.map(product => (
            <LinkRow
              key={product.id}
              {...getProductRowProps(product)}
              onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
            />
          ))}
        </Card>
      )}
      <Button
        variant="secondary"
        icon="plus"
        label={t('products.new')}
        onPress={() => navigation.navigate('ProductForm', { productId: createId() })}
      />
    </StackScreen>
  );
}
