import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getActiveProducts, type Product } from '../../domain/product';
import { useServices } from '../../hooks/useAppContext';
import { useRecords } from '../../hooks/useStoreState';
import { joinSpokenParts } from '../../i18n/formatValues';
import { Card } from '../Card';
import { LinkRow } from '../LinkRow';
import { ListRow, type ListRowProps } from '../ListRow';
import { Note } from '../Note';
import { getProductRowProps } from '../productRowProps';
import { TextButton } from '../TextButton';
import { Touchable } from '../Touchable';

interface OptionRowProps extends ListRowProps {
  onPress(): void;
}

function OptionRow({ onPress, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={joinSpokenParts([rowProps.title, rowProps.subtitle])}
      aria-checked={rowProps.isSelected}
      onPress={onPress}
    >
      <ListRow {...rowProps} />
    </Touchable>
  );
}

interface ProductCardProps {
  productId: string | null;
  onChange(product: Product | undefined): void;
}

export function ProductCard({ productId, onChange }: ProductCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const productsById = useRecords('productsById');
  const [isExpanded, setIsExpanded] = useState(false);
  const [newProductId, setNewProductId] = useState(createId);
  const products = getActiveProducts(productsById.values());
  const selectedProduct = productId ? productsById.get(productId) : undefined;
  const newProduct = productsById.get(newProductId);

  // The product form saves under `newProductId`. That product is selected as soon as it exists.
  useEffect(() => {
    if (newProduct) {
      setNewProductId(createId());
      onChange(newProduct);
    }
  }, [createId, newProduct, onChange]);

  function getRowProps(product: Product | undefined): ListRowProps {
    return product
      ? getProductRowProps(product)
      : { icon: 'ban', title: t('application.noProduct') };
  }

  function renderChoice(): ReactNode {
    if (products.length === 0 && !selectedProduct) {
      return <Note text={t('application.noSavedProducts')} />;
    }
    if (!isExpanded) {
      const rowProps: ListRowProps = selectedProduct
        ? getProductRowProps(selectedProduct)
        : { icon: 'pump-soap', title: t('application.chooseProduct') };
      return (
        <LinkRow {...rowProps} trailingIcon="chevron-down" onPress={() => setIsExpanded(true)} />
      );
    }
    return [undefined, ...products].map(product => (
      <OptionRow
        key={product?.id ?? 'none'}
        {...getRowProps(product)}
        isSelected={product === selectedProduct}
        onPress={() => {
          setIsExpanded(false);
          onChange(product);
        }}
      />
    ));
  }

  return (
    <Card
      title={t('application.product')}
      accessory={
        <TextButton
          leadingIcon="plus"
          label={t('products.new')}
          onPress={() => navigation.navigate('ProductForm', { productId: newProductId })}
        />
      }
    >
      {renderChoice()}
      {selectedProduct && selectedProduct.waterResistantMinutes > 0 && (
        <Note
          icon="water"
          text={t('application.waterResistanceNote', {
            minutes: selectedProduct.waterResistantMinutes,
          })}
        />
      )}
    </Card>
  );
}
